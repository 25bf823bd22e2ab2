import type { PropsWithChildren, ReactNode } from 'react';
import type { Tint } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { TintedIcon } from '../basics/TintedIcon';
import { Row } from '../basics/layout';
import { Card } from './Card';
import { CardText } from './CardText';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  caption?: string;
  icon?: IconName;
  tint?: Tint;
  trailing?: ReactNode;
  onPress?: () => void;
  isHighlighted?: boolean;
}

export function ListCard({
  title,
  subtitle,
  caption,
  icon,
  tint = 'amber',
  trailing,
  children,
  ...cardProps
}: Props) {
  const hasChevron = cardProps.onPress !== undefined && !trailing && !children;
  return (
    <Card {...cardProps}>
      <Row>
        {icon && <TintedIcon icon={icon} tint={tint} />}
        <CardText title={title} subtitle={subtitle} caption={caption} />
        {trailing}
        {hasChevron && (
          <Icon name="chevron-forward" size={20} color="placeholder" />
        )}
      </Row>
      {children}
    </Card>
  );
}
