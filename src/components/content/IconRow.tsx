import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Row } from '../basics/layout';

interface Props {
  icon: IconName;
  text: string;
  color?: ColorName;
  trailing?: ReactNode;
}

export function IconRow({
  icon,
  text,
  color = 'secondaryText',
  trailing,
}: Props) {
  return (
    <Row>
      <Icon name={icon} size={20} color={color} />
      <Row gap="xs" isSpread isWrapping style={styles.content}>
        <Text>{text}</Text>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
