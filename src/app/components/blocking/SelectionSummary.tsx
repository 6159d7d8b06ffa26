import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Gradient, ListGroup, ListRow, Text, useScreenSize } from '../../../common/ui';
import { useBlockerCapabilities } from '../../hooks/blockingSetup';
import type { Selection } from '../../lib/domain';
import { countSelectedItems } from '../../lib/selection';
import { AppGridArt } from '../art/AppGridArt';

const ITEM_KINDS = [
  { field: 'appCount', labelKey: 'apps', icon: 'apps', tone: 'brand' },
  { field: 'categoryCount', labelKey: 'categories', icon: 'shape', tone: 'body' },
  { field: 'webDomainCount', labelKey: 'websites', icon: 'web', tone: 'reset' },
] as const;

export function SelectionSummary({ selection }: { selection: Selection | null }): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const { supportsCategoriesAndDomains, maxItemsPerKind } = useBlockerCapabilities();
  const itemCount = countSelectedItems(selection);
  const itemKinds = supportsCategoriesAndDomains ? ITEM_KINDS : ITEM_KINDS.slice(0, 1);

  return (
    <>
      <Gradient
        name="locked"
        className={`items-center rounded-card pb-4 ${isShort ? 'flex-row flex-wrap justify-evenly pt-4' : 'gap-2.5 pt-6'}`}
      >
        <AppGridArt size={isShort ? 88 : 168} />
        <View accessible className="items-center">
          <Text preset="numeralSmall" color="onGradient" tabular>
            {itemCount}
          </Text>
          <Text preset="subhead" color="onGradientMuted" className="-mt-1">
            {t('blocking.picker.selected', { count: itemCount })}
          </Text>
        </View>
      </Gradient>
      <ListGroup>
        {itemKinds.map(({ field, labelKey, icon, tone }) => {
          const count = selection?.[field] ?? 0;
          const validColor = count > 0 ? 'foreground' : 'muted';
          return (
            <ListRow
              key={field}
              compact
              icon={icon}
              tone={tone}
              title={t(`blocking.picker.${labelKey}`)}
              value={String(count)}
              valueColor={count > (maxItemsPerKind ?? Infinity) ? 'danger' : validColor}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
