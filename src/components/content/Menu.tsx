import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { Divider, Stack } from '../basics/layout';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

interface MenuGroupProps extends PropsWithChildren {
  title?: string;
}

export function MenuGroup({ title, children }: MenuGroupProps) {
  return (
    <Stack>
      {title ? <SectionTitle title={title} /> : null}
      <Card style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

interface MenuRowProps {
  icon: IconName;
  label: string;
  value?: string;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function MenuRow({
  icon,
  label,
  value,
  onPress,
  isDestructive,
}: MenuRowProps) {
  const content = (
    <>
      <Icon name={icon} color={isDestructive ? 'error' : 'secondaryText'} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {label}
        </Text>
        {value ? (
          <Text variant="small" color="secondaryText">
            {value}
          </Text>
        ) : null}
      </View>
      {onPress && !isDestructive && (
        <Icon name="chevron-forward" size={20} color="placeholder" />
      )}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={label}
      aria-valuetext={value}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
