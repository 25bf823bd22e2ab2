import type { FileRef } from '@arzi/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks';
import { useFormat } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Icon } from '../basics/Icon';
import { TintedIcon } from '../basics/TintedIcon';
import { Touchable } from '../basics/Touchable';
import { CardText } from '../content/CardText';

interface Props extends PropsWithChildren {
  file: FileRef;
  /** The default is the file's name. */
  title?: string;
  /** Shown after the size. */
  status?: string;
  isUploaded?: boolean;
  /** Replaces the chevron. */
  actions?: ReactNode;
}

/** An attached file. A tap opens it in the viewer. */
export function AnnexureRow({
  file,
  title,
  status,
  isUploaded,
  actions,
  children,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation('form');
  const format = useFormat();
  const navigation = useAppNavigation();
  const isPdf = file.contentType === 'application/pdf';
  // An attached file is named after its field, which `title` usually repeats.
  const fileName =
    title && !file.name.startsWith(title) ? file.name : undefined;

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={t('file.view', { name: title ?? file.name })}
          onPress={() => navigation.navigate('FileViewer', { file, title })}
          style={styles.file}
        >
          <View>
            <TintedIcon
              icon={isPdf ? 'document-text' : 'image'}
              tint={isPdf ? 'red' : 'blue'}
            />
            {isUploaded && (
              <View style={styles.uploadedMark}>
                <Icon name="checkmark-circle" size={20} color="success" />
              </View>
            )}
          </View>
          <CardText
            title={title ?? file.name}
            caption={joinDetails(fileName, format.fileSize(file.size), status)}
          />
          {!actions && (
            <Icon name="chevron-forward" size={20} color="placeholder" />
          )}
        </Touchable>
        {actions}
      </View>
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
  row: { flexDirection: 'row', alignItems: 'center' },
  uploadedMark: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    borderRadius: RADIUS.full,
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
