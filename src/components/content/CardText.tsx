import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../basics/Text';
import { Row } from '../basics/layout';

interface Props {
  title: string;
  subtitle?: string;
  caption?: string;
  badge?: ReactNode;
}

export function CardText({ title, subtitle, caption, badge }: Props) {
  return (
    <View style={styles.container}>
      <Row gap="xs" isSpread isWrapping>
        <Text variant="bodyStrong">{title}</Text>
        {badge}
      </Row>
      {subtitle ? (
        <Text variant="small" color="secondaryText">
          {subtitle}
        </Text>
      ) : null}
      {caption ? (
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
