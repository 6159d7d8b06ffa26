import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement } from 'react';

import { ToastHost } from '../../../common/ui';

/** A toast never hides the balance, which is in the header except on Home, where it is below it. */
export function RouteToastHost(): ReactElement {
  const navigation = use(NavigationContainerRefContext);
  const [isHome, setIsHome] = useState(true);

  useEffect(
    () =>
      navigation?.addListener('state', () =>
        setIsHome(navigation.getCurrentRoute()?.name === 'Home'),
      ),
    [navigation],
  );

  return <ToastHost isBelowHeader={!isHome} />;
}
