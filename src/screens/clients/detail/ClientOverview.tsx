import { useTranslation } from 'react-i18next';

import {
  AppText,
  Avatar,
  Column,
  ComplianceRing,
  Row,
  Tag,
} from '../../../components/ui';
import type { ClientDetail } from '../../../hooks/queries/clients';
import { getClientName } from '../../../utils/clientNames';
import { joinDetails } from '../../../utils/text';

const LONG_NAME_LENGTH = 24;

function IntakeTags({ intake }: Pick<ClientDetail, 'intake'>) {
  const { t } = useTranslation();

  if (!intake) {
    return <Tag label={t('clients.detail.tags.noIntake')} tone="warning" />;
  }
  return (
    <>
      {intake.healthFlagged ? (
        <Tag
          label={t('clients.detail.tags.healthFlagged')}
          tone="danger"
          icon="alert-circle"
        />
      ) : (
        <Tag
          label={t('clients.detail.tags.healthClear')}
          tone="success"
          icon="shield-checkmark"
        />
      )}
      {intake.injuryAreas.map((area) => (
        <Tag
          key={area}
          label={t(`enums.injuryArea.${area}`)}
          tone="warning"
          icon="bandage"
        />
      ))}
      <Tag label={t(`enums.dietType.${intake.dietType}`)} />
      {intake.allergens.map((allergen) => (
        <Tag
          key={allergen}
          label={t(`enums.allergen.${allergen}`)}
          tone="danger"
          icon="ban"
        />
      ))}
    </>
  );
}

export function ClientOverview({ client }: { client: ClientDetail }) {
  const { t } = useTranslation();
  const name = getClientName(client);
  const { intake, status } = client;

  return (
    <>
      <Row>
        <Avatar name={name} size={60} />
        <Column gap="none" isFlexible>
          <AppText
            role="heading"
            variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'figure'}
            numberOfLines={3}
            maxFontSizeMultiplier={1.2}
          >
            {name}
          </AppText>
          <AppText variant="small" tone="secondary">
            {joinDetails([
              client.goal,
              intake &&
                t('clients.detail.daysPerWeek', { count: intake.daysPerWeek }),
            ])}
          </AppText>
        </Column>
        {status === 'active' && (
          <ComplianceRing percent={client.compliancePercent} size={58} />
        )}
      </Row>
      {status === 'active' && (
        <Row gap="sm" isWrapping>
          {client.isDemo && <Tag label={t('clients.demoTag')} tone="accent" />}
          {client.isManaged && !client.isDemo && (
            <Tag label={t('clients.detail.tags.managed')} tone="accent" />
          )}
          <IntakeTags intake={intake} />
        </Row>
      )}
    </>
  );
}
