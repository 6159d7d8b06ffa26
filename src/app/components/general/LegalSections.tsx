import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '../../../common/ui';
import type { LegalDocument } from '../../routes';

export function LegalSections({ document }: { document: LegalDocument }): ReactElement {
  const { t } = useTranslation();
  const sections: Record<string, { heading: string; text: string }> = t(
    `legal.${document}.sections`,
    {
      returnObjects: true,
    },
  );

  return (
    <View className="gap-3">
      {Object.values(sections).map(({ heading, text }) => (
        <Card key={heading} className="gap-1.5">
          <Text heading weight="bold">
            {heading}
          </Text>
          <Text color="muted">{text}</Text>
        </Card>
      ))}
    </View>
  );
}
