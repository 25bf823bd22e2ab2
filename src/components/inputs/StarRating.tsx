import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

const RATINGS = [1, 2, 3, 4, 5];

interface Props {
  /** From 1 to 5, or 0 when unrated. */
  rating: number;
  /** Omit for a read-only rating. */
  onChange?: (rating: number) => void;
}

export function StarRating({ rating, onChange }: Props) {
  const { t } = useTranslation();

  function renderStar(count: number, size: number) {
    return (
      <Icon
        key={count}
        name={count <= rating ? 'star' : 'star-outline'}
        size={size}
        color="link"
      />
    );
  }

  if (!onChange) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('starCount', { count: rating })}
        style={styles.row}
      >
        {RATINGS.map(count => renderStar(count, 20))}
      </View>
    );
  }
  return (
    <View role="radiogroup" style={styles.row}>
      {RATINGS.map(count => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('starCount', { count })}
          aria-checked={count === rating}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          {renderStar(count, 28)}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  star: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
