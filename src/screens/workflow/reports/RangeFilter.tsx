import {
  MAX_ANALYTICS_DAY_COUNT,
  addCalendarDays,
  countRangeDays,
  createRecentRange,
  type DateRange,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipRow,
  FieldError,
  SelectField,
  Sheet,
} from '../../../components';
import { useDevice } from '../../../hooks';
import { useFormat } from '../../../i18n';
import { useToday } from './useReportScope';

export const DEFAULT_DAY_COUNT = 30;
const PRESET_DAY_COUNTS = [7, DEFAULT_DAY_COUNT, 90, 365];

export function useRangeLabel() {
  const { t } = useTranslation('reports');
  const { calendarDate } = useFormat();
  const today = useToday();
  return (range: DateRange | null | undefined, isRelative = true) => {
    if (!range) {
      return t('range.all');
    }
    return isRelative && range.endDate === today
      ? t('range.recent', { count: countRangeDays(range) })
      : `${calendarDate(range.startDate, 'short')} – ${calendarDate(range.endDate, 'short')}`;
  };
}

interface CustomRangeProps {
  initialRange: DateRange;
  onApply(range: DateRange): void;
}

function CustomRange({ initialRange, onApply }: CustomRangeProps) {
  const { t } = useTranslation(['reports', 'common']);
  const { calendarDate, language } = useFormat();
  const { DatePicker } = useDevice();
  const today = useToday();
  const [range, setRange] = useState(initialRange);
  const [editedKey, setEditedKey] = useState<keyof DateRange | null>(null);
  const isValid =
    range.startDate <= range.endDate &&
    range.endDate < addCalendarDays(range.startDate, MAX_ANALYTICS_DAY_COUNT);
  return (
    <>
      {(['startDate', 'endDate'] as const).map(key => (
        <SelectField
          key={key}
          label={t(`range.${key}`)}
          icon="calendar-outline"
          value={calendarDate(range[key])}
          onPress={() => setEditedKey(key)}
        />
      ))}
      {!isValid && (
        <FieldError
          message={t('range.invalid', { days: MAX_ANALYTICS_DAY_COUNT })}
        />
      )}
      {editedKey && (
        <DatePicker
          value={range[editedKey]}
          maximumDate={today}
          language={language}
          confirmLabel={t('common:done')}
          cancelLabel={t('common:cancel')}
          onConfirm={date => {
            setEditedKey(null);
            setRange({ ...range, [editedKey]: date });
          }}
          onCancel={() => setEditedKey(null)}
        />
      )}
      <Button
        label={t('range.apply')}
        isDisabled={!isValid}
        onPress={() => onApply(range)}
      />
    </>
  );
}

interface Props {
  range: DateRange | null;
  onChange(range: DateRange): void;
  /** Adds the choice of no range. */
  onClear?(): void;
}

export function RangeFilter({ range, onChange, onClear }: Props) {
  const { t } = useTranslation('reports');
  const getRangeLabel = useRangeLabel();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const label = getRangeLabel(range);
  const presets = PRESET_DAY_COUNTS.map(dayCount =>
    createRecentRange(today, dayCount),
  );

  function applyRange(newRange: DateRange | null) {
    setIsOpen(false);
    return newRange ? onChange(newRange) : onClear?.();
  }

  return (
    <>
      <Chip
        isSelected
        icon="calendar-outline"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('range.title')}
        onClose={() => setIsOpen(false)}
      >
        <ChipRow>
          {[...presets, ...(onClear ? [null] : [])].map(preset => (
            <Chip
              key={getRangeLabel(preset)}
              label={getRangeLabel(preset)}
              isSelected={getRangeLabel(preset) === label}
              onPress={() => applyRange(preset)}
            />
          ))}
        </ChipRow>
        <CustomRange
          initialRange={range ?? createRecentRange(today, DEFAULT_DAY_COUNT)}
          onApply={applyRange}
        />
      </Sheet>
    </>
  );
}
