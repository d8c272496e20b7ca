import type { Links } from '../../app/src/types/services';

function tell(message: string): Promise<void> {
  window.alert(message);
  return Promise.resolve();
}

export const browserLinks: Links = {
  openDirections: ({ lat, lon }) => tell(`A phone opens its maps app at ${lat}, ${lon}.`),
  dial: (number) => tell(`A phone opens its dialler with ${number}.`),
  openWebPage: (url) => tell(`A phone opens ${url}.`),
  openSystemSettings: () => tell('A phone opens its settings.'),
};
