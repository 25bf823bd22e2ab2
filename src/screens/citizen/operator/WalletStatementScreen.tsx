import {
  DEFAULT_TIME_ZONE,
  addCalendarDays,
  createStatementQuery,
  getCalendarDate,
  ledgerEntrySchema,
  summarizeStatement,
  type LedgerEntry,
} from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  KeyValueList,
  List,
  ListCard,
  Row,
  Screen,
  Text,
} from '../../../components';
import { useClock, useDevice, useLiveQuery, useSession } from '../../../hooks';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/stack';
import { ResourceMarker } from '../../shared/status/ResourceMarker';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { usePayee } from '../payments/usePayments';

const ENTRY_ICONS = {
  topUp: { icon: 'arrow-down', tint: 'green' },
  debit: { icon: 'arrow-up', tint: 'amber' },
  reversal: { icon: 'arrow-undo', tint: 'blue' },
} as const;

function EntryCard({ entry }: { entry: LedgerEntry }) {
  const { t } = useTranslation('operator');
  const format = useFormat();
  const isCredit = entry.amountPaise > 0;
  return (
    <ListCard
      {...ENTRY_ICONS[entry.kind]}
      title={t(`statement.entry.${entry.kind}`)}
      subtitle={format.time(entry.at)}
      caption={entry.applicationNumber ?? undefined}
      trailing={
        <Text variant="bodyStrong" color={isCredit ? 'success' : 'text'}>
          {(isCredit ? '+' : '') + format.money(entry.amountPaise)}
        </Text>
      }
    />
  );
}

function DayTotals({ entries }: { entries: LedgerEntry[] }) {
  const { t } = useTranslation('operator');
  const format = useFormat();
  const totals = summarizeStatement(entries);
  if (totals === null) {
    return null;
  }
  const rows = (
    ['opening', 'topUp', 'debit', 'reversal', 'closing'] as const
  ).map(name => ({
    label: t(`statement.${name}`),
    value: format.money(totals[`${name}Paise`]),
    isTotal: name === 'closing',
  }));
  return (
    <Card>
      <KeyValueList rows={rows} />
    </Card>
  );
}

interface DaySelectorProps {
  date: string;
  today: string;
  onChange(date: string): void;
}

function DaySelector({ date, today, onChange }: DaySelectorProps) {
  const { t } = useTranslation(['operator', 'common']);
  const format = useFormat();
  const { DatePicker } = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Row isSpread>
      <IconButton
        icon="chevron-back"
        label={t('statement.previousDay')}
        onPress={() => onChange(addCalendarDays(date, -1))}
      />
      <Button
        variant="link"
        icon="calendar-outline"
        label={format.calendarDate(date, 'short')}
        onPress={() => setIsPicking(true)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('statement.nextDay')}
        isDisabled={date >= today}
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
      {isPicking && (
        <DatePicker
          value={date}
          maximumDate={today}
          language={format.language}
          confirmLabel={t('common:done')}
          cancelLabel={t('common:cancel')}
          onConfirm={pickedDate => {
            setIsPicking(false);
            onChange(pickedDate);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}

export function WalletStatementScreen({
  navigation,
}: ScreenProps<'WalletStatement'>) {
  const { t } = useTranslation('operator');
  const { uid, staff } = useSession();
  const timeZone =
    usePayee(staff?.tenantId).data?.timeZone ?? DEFAULT_TIME_ZONE;
  const today = getCalendarDate(useClock().now(), timeZone);
  const [date, setDate] = useState(today);
  const query = useLiveQuery(
    createStatementQuery(uid, date),
    ledgerEntrySchema,
    {
      pageSize: Infinity,
    },
  );
  return (
    <Screen
      title={t('statement.title')}
      background="muted"
      onBack={navigation.goBack}
      isScrollable={false}
      banner={<StatusBanner />}
      headerContent={
        <DaySelector date={date} today={today} onChange={setDate} />
      }
    >
      <List
        {...query.listProps}
        header={
          <>
            <ResourceMarker resource={query} />
            <DayTotals entries={query.data ?? []} />
          </>
        }
        renderItem={entry => <EntryCard entry={entry} />}
        getKey={entry => String(entry.sequence)}
        getSectionTitle={() => t('statement.entries')}
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t('statement.emptyTitle')}
            message={t('statement.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
