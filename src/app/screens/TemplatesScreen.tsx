import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../common/ui';
import { StackHeader } from '../components/general/headers';
import { QueryStatus } from '../components/general/QueryStatus';
import { TemplateCard } from '../components/missions/TemplateCard';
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
