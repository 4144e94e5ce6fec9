import { App } from '@/App';
import type { Services } from '@/services/services';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { createDevelopmentServices } from './createDevelopmentServices';
import { DevelopmentMenu } from './DevelopmentMenu';
import type { DevelopmentSettings } from './developmentSettings';
import { keepCoveredScreensLaidOut } from './preview/coveredScreens';
import { reportFontScale } from './preview/fontScale';
import { parseSettings } from './preview/urlSettings';

interface Launch {
  count: number;
  settings: DevelopmentSettings;
  services: Services;
}

const isPreview = Platform.OS === 'web';
if (isPreview) keepCoveredScreensLaidOut();

const query = isPreview ? location.search : '';
const fontScale = new URLSearchParams(query).get('fontScale');
if (fontScale) reportFontScale(Number(fontScale));

function createLaunch(count: number, settings: DevelopmentSettings): Launch {
  return { count, settings, services: createDevelopmentServices(settings) };
}

export function DevelopmentApp(): ReactElement {
  const [{ count, settings, services }, setLaunch] = useState(() => createLaunch(0, parseSettings(query)));
  return (
    <>
      <App key={count} services={services} />
      {settings.isMenuVisible && (
        <DevelopmentMenu
          settings={settings}
          onRelaunch={(nextSettings) => setLaunch(createLaunch(count + 1, nextSettings))}
        />
      )}
    </>
  );
}
