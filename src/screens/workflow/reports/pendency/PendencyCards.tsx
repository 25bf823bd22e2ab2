import { sumCounts, type Pendency, type ReportScope } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Stack, Text } from '../../../../components';
import { useFormat } from '../../../../i18n';
import { roundAverage } from '../formatFigures';
import { BandHeader, BandRow } from './BandTable';

interface Props {
  pendency: Pendency;
  scope: ReportScope;
}

export function StepsCard({
  pendency: { services, bandCountsByCategory, today },
  scope,
  onSelectService,
}: Props & { onSelectService(serviceId: string): void }) {
  const { t } = useTranslation('reports');
  const { localize } = useFormat();
  const summarizedServices = services.filter(service => !service.steps);
  return (
    <Card title={t('pendency.stepsTitle')}>
      <Stack gap="xs">
        <BandHeader />
        <BandRow
          isTotal
          label={t('category.office')}
          bandCounts={bandCountsByCategory.office}
          row={{ scope, category: 'office' }}
          today={today}
        />
      </Stack>
      {services.map(
        ({ serviceId, name, steps }) =>
          steps && (
            <Stack key={serviceId} gap="xs">
              <Divider />
              <Text role="heading" variant="smallStrong">
                {localize(name)}
              </Text>
              <BandHeader />
              {steps.map(({ stepId, name: stepName, bandCounts }) => (
                <BandRow
                  key={stepId}
                  label={localize(stepName)}
                  parentLabel={localize(name)}
                  bandCounts={bandCounts}
                  row={{
                    scope: { ...scope, serviceId },
                    category: 'office',
                    stepId,
                  }}
                  today={today}
                />
              ))}
            </Stack>
          ),
      )}
      {summarizedServices.length > 0 && (
        <Stack gap="xs">
          <Divider />
          <Text role="heading" variant="smallStrong">
            {t('pendency.otherServices')}
          </Text>
          <BandHeader />
          {summarizedServices.map(({ serviceId, name, bandCounts }) => (
            <BandRow
              key={serviceId}
              label={localize(name)}
              bandCounts={bandCounts}
              row={{ scope: { ...scope, serviceId }, category: 'office' }}
              today={today}
              onPressLabel={() => onSelectService(serviceId)}
            />
          ))}
        </Stack>
      )}
    </Card>
  );
}

interface CategoryCardProps extends Props {
  title: string;
  categories: ('payment' | 'reply' | 'appeal')[];
  caption: string;
}

function CategoryCard({
  pendency,
  scope,
  title,
  categories,
  caption,
}: CategoryCardProps) {
  const { t } = useTranslation('reports');
  return (
    <Card title={title}>
      <Stack gap="xs">
        <BandHeader />
        {categories.map(category => (
          <BandRow
            key={category}
            label={t(`category.${category}`)}
            bandCounts={pendency.bandCountsByCategory[category]}
            row={{ scope, category }}
            today={pendency.today}
          />
        ))}
      </Stack>
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    </Card>
  );
}

export function ApplicantCard(props: Props) {
  const { t } = useTranslation('reports');
  return (
    <CategoryCard
      {...props}
      title={t('pendency.applicantTitle')}
      categories={['payment', 'reply']}
      caption={t('pendency.averageWait', {
        count: roundAverage(props.pendency.averageApplicantWaitDays),
      })}
    />
  );
}

export function AppealsCard(props: Props) {
  const { t } = useTranslation('reports');
  return sumCounts(props.pendency.bandCountsByCategory.appeal) === 0 ? null : (
    <CategoryCard
      {...props}
      title={t('pendency.appealsTitle')}
      categories={['appeal']}
      caption={t('pendency.appealsCaption')}
    />
  );
}
