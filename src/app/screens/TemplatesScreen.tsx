import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../common/ui';
import { TemplateCard } from '../components/missions/TemplateCard';
import { StackHeader } from '../components/shared/headers';
import { QueryStatus } from '../components/shared/QueryStatus';
import { useMissions } from '../hooks/queries';
import { TEMPLATES } from '../lib/templates';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMissions();
  const missions = query.data;

  return (
    <Screen header={<StackHeader title={t('templates.title')} />} contentClassName="gap-3">
      <QueryStatus query={query} />
      {missions &&
        TEMPLATES.map((template) => (
          <TemplateCard key={template.id} template={template} missions={missions} />
        ))}
    </Screen>
  );
}
