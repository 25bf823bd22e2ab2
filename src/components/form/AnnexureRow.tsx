import type { FileRef } from '@arzi/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks';
import { useFormat } from '../../i18n';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Icon } from '../basics/Icon';
import { Row } from '../basics/layout';
import { TintedIcon } from '../basics/TintedIcon';
import { Touchable } from '../basics/Touchable';
import { CardText } from '../content/CardText';

interface Props extends PropsWithChildren {
  file: FileRef;
  /** The default is the file's name. */
  title?: string;
  /** Shown after the size. */
  status?: string;
  /** Replaces the chevron. */
  actions?: ReactNode;
}

/** An attached file. A tap opens it in the viewer. */
export function AnnexureRow({ file, title, status, actions, children }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('form');
  const format = useFormat();
  const navigation = useAppNavigation();
  const isPdf = file.contentType === 'application/pdf';
  const details = [title && file.name, format.fileSize(file.size), status];

  return (
    <View style={styles.card}>
      <Row gap="xs">
        <Touchable
          aria-label={t('file.view', { name: title ?? file.name })}
          onPress={() => navigation.navigate('FileViewer', { file, title })}
          style={styles.file}
        >
          <TintedIcon
            icon={isPdf ? 'document-text' : 'image'}
            tint={isPdf ? 'red' : 'blue'}
          />
          <CardText
            title={title ?? file.name}
            caption={details.filter(Boolean).join(' · ')}
          />
          {!actions && (
            <Icon name="chevron-forward" size={20} color="placeholder" />
          )}
        </Touchable>
        {actions}
      </Row>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  file: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
  },
}));
