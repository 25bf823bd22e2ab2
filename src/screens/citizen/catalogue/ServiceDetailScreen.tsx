import { getServiceUrl, serviceSchema, type Service } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  HeroScreen,
  IconButton,
  Notice,
  Screen,
  Text,
} from '../../../components';
import {
  useAction,
  useAppNavigation,
  useCatalogue,
  useDevice,
  useLiveDocument,
  useServiceVersion,
  useSession,
} from '../../../hooks';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/stack';
import { ResourceFallback } from '../../shared/status/ResourceFallback';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { AlertsButton } from '../alerts/AlertsButton';
import { useTenantDirectory } from '../tracking/useTenantDirectory';
import { ServiceFacts } from './ServiceFacts';
import { ServiceGuide } from './ServiceGuide';

function ServiceDetail({ service }: { service: Service }) {
  const { t } = useTranslation(['catalogue', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const { sharing } = useDevice();
  const { isOperator } = useSession();
  const { tenant, findDepartment } = useTenantDirectory(service.tenantId);
  const department = findDepartment(service.departmentId);
  const serviceVersion = useServiceVersion(service.id, service.currentVersion);
  const name = format.localize(service.name);
  const isInPersonOnly = !service.modes.includes('online') && !isOperator;
  const share = useAction((url: string) =>
    sharing.shareText(`${name}\n${url}`),
  );

  function openApplyScreen() {
    navigation.navigate('Apply', { serviceId: service.id });
  }

  return (
    <HeroScreen
      title={name}
      subtitle={format.localize(department?.name)}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      badges={
        <>
          <Badge tone="accent" label={t(`category.${service.category}`)} />
          <Badge
            tone="neutral"
            label={t('version', { version: service.currentVersion })}
          />
        </>
      }
      actions={
        <>
          <AlertsButton
            targetType="service"
            targetId={service.id}
            targetName={name}
          />
          {tenant && department && (
            <IconButton
              icon="share-social-outline"
              label={t('common:share')}
              onPress={() =>
                share.run(getServiceUrl(tenant, department, service))
              }
            />
          )}
        </>
      }
      summary={
        serviceVersion.data && (
          <ServiceFacts
            service={service}
            serviceVersion={serviceVersion.data}
          />
        )
      }
      footer={
        <Button
          label={t('apply')}
          isDisabled={!service.active || isInPersonOnly}
          onPress={openApplyScreen}
        />
      }
    >
      {share.errorMessage && (
        <Notice tone="error" message={share.errorMessage} />
      )}
      {!service.active && (
        <Notice
          tone="attention"
          title={t('inactive.title')}
          message={t('inactive.message')}
        />
      )}
      {service.active && isInPersonOnly && (
        <Notice
          tone="info"
          icon="storefront"
          title={t('inPerson.title')}
          message={t('inPerson.message')}
          action={{ label: t('inPerson.action'), onPress: openApplyScreen }}
        />
      )}
      {service.description && (
        <Text color="secondaryText">
          {format.localize(service.description)}
        </Text>
      )}
      {serviceVersion.data ? (
        <ServiceGuide
          tenantId={service.tenantId}
          serviceVersion={serviceVersion.data}
        />
      ) : (
        <ResourceFallback resource={serviceVersion} />
      )}
    </HeroScreen>
  );
}

export function ServiceDetailScreen({
  route,
  navigation,
}: ScreenProps<'ServiceDetail'>) {
  const { t } = useTranslation('catalogue');
  const { serviceId } = route.params;
  const listedService = useCatalogue().servicesById.get(serviceId);
  // A link can name a service of another tenant, which the catalogue lacks.
  const linkedService = useLiveDocument(
    listedService ? null : `services/${serviceId}`,
    serviceSchema,
    { isPublic: true },
  );
  const service = listedService ?? linkedService.data;
  return service ? (
    <ServiceDetail service={service} />
  ) : (
    <Screen title={t('service')} onBack={navigation.goBack}>
      <ResourceFallback resource={linkedService} />
    </Screen>
  );
}
