import type { Draft } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  ConfirmDialog,
  IconButton,
  ListCard,
  Row,
  Text,
} from '../../../components';
import {
  useAppNavigation,
  useCatalogue,
  useOutboxItems,
  useServiceVersion,
} from '../../../hooks';
import { useDraftStore } from '../../../hooks/useDrafts';
import { useFormat } from '../../../i18n';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';

const STATES = {
  draft: { route: 'ApplicationForm', tone: 'neutral', icon: 'create-outline' },
  pending: { route: 'SubmitQueued', tone: 'neutral', icon: 'time-outline' },
  refused: { route: 'Review', tone: 'error', icon: 'alert-circle' },
} as const;

interface Props {
  draft: Draft;
  /** Opens the draft in place of the current screen. */
  replacesScreen?: boolean;
}

export function DraftCard({ draft, replacesScreen }: Props) {
  const { t } = useTranslation('apply');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { discardDraft } = useDraftStore();
  const { servicesById, departmentsById } = useCatalogue();
  const service = servicesById.get(draft.serviceId);
  const version = useServiceVersion(draft.serviceId, draft.version).data;
  const [outboxItem] = useOutboxItems(draft.id);
  const [isConfirming, setIsConfirming] = useState(false);

  const submitState = outboxItem?.status === 'refused' ? 'refused' : 'pending';
  const state = outboxItem ? submitState : 'draft';
  const { route, ...badgeProps } = STATES[state];
  const title = format.localize(service?.name) || t('draft.state.draft');
  const beneficiaryName =
    draft.values[version?.beneficiary?.nameKey ?? ''] || draft.walkIn?.name;
  const canDiscard = state !== 'pending';

  function openDraft() {
    if (replacesScreen) {
      navigation.replace(route, { draftId: draft.id });
    } else {
      navigation.navigate(route, { draftId: draft.id });
    }
  }

  return (
    <View>
      <ListCard
        icon={`${service?.icon ?? 'create'}-outline`}
        tint={departmentsById.get(service?.departmentId ?? '')?.tint}
        title={title}
        subtitle={beneficiaryName ? String(beneficiaryName) : undefined}
        caption={draft.hasConflict ? t('conflict.title') : undefined}
        trailing={canDiscard && <View style={styles.discardSpace} />}
        onPress={openDraft}
      >
        <Row isSpread isWrapping gap="sm">
          <Badge {...badgeProps} label={t(`draft.state.${state}`)} />
          <Text variant="small" color="secondaryText">
            {format.relativeDay(draft.updatedAt)},{' '}
            {format.time(draft.updatedAt)}
          </Text>
        </Row>
      </ListCard>
      {/* A sibling of the card, since screen readers skip a button inside a button. */}
      {canDiscard && (
        <View style={styles.discard}>
          <IconButton
            icon="trash-outline"
            color="secondaryText"
            label={t('draft.discard')}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('draft.discardTitle')}
        message={t('draft.discardMessage', { service: title })}
        confirmLabel={t('draft.discardConfirm')}
        onConfirm={() => discardDraft(draft.id)}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  discardSpace: { width: MIN_TOUCH_SIZE - SPACING.xl },
  discard: { position: 'absolute', top: SPACING.sm, right: SPACING.xs },
});
