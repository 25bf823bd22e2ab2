import {
  formatMaskedIdentityNumber,
  type Draft,
  type VerifiedIdentity,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Card, KeyValueList, Row, Text } from '../../../../components';
import { useAppNavigation } from '../../../../hooks';
import { formatMobile } from '../../../shared/signIn/formatMobile';

interface Props {
  draft: Draft;
  identity: VerifiedIdentity | null;
}

/** The walk-in and the identity check, where the application has either. */
export function ApplicantCard({ draft, identity }: Props) {
  const { t } = useTranslation(['apply', 'common']);
  const navigation = useAppNavigation();
  const { walkIn } = draft;
  const person = walkIn ?? identity?.person;
  if (!person) {
    return null;
  }

  const title = t(walkIn ? 'applicant.walkIn' : 'review.applicant');
  const walkInRows = walkIn && [
    { label: t('person.mobile'), value: formatMobile(walkIn.mobile) },
    { label: t('applicant.mode'), value: t(`common:mode.${draft.mode}`) },
  ];
  const identityRow = identity && {
    label: t('review.identity'),
    value: (
      <Row gap="sm" isWrapping>
        <Text variant="smallStrong">
          {formatMaskedIdentityNumber(identity.lastDigits)}
        </Text>
        <Badge tone="success" label={t('review.matched')} />
      </Row>
    ),
  };
  const changeAction = {
    label: t('common:change'),
    accessibilityLabel: `${t('common:change')}: ${title}`,
    onPress: () => navigation.navigate('EditWalkIn', { draftId: draft.id }),
  };

  return (
    <Card title={title} action={walkIn ? changeAction : undefined}>
      <KeyValueList
        rows={[
          { label: t('person.name'), value: person.name },
          ...(walkInRows ?? []),
          ...(identityRow ? [identityRow] : []),
        ]}
      />
    </Card>
  );
}
