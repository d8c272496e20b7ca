const en = {
  common: {
    allow: 'Allow',
    back: 'Back',
    close: 'Close',
    loading: 'Loading',
    noAppForThis: 'No app on this phone can open this.',
    readFailed: 'This could not be loaded',
    remove: 'Remove',
    retry: 'Retry',
    saveFailed: 'That could not be saved. Is the phone’s storage full?',
    undo: 'Undo',
    unknown: 'Unknown',
  },
  tabs: { Map: 'Map', Search: 'Search' },
  age: {
    unknown: 'age unknown',
    justNow: 'just now',
    minutes: '{{count}} min ago',
    hours: '{{count}} h ago',
    days: '{{count}} days ago',
  },
  compass: { n: 'N', ne: 'NE', e: 'E', se: 'SE', s: 'S', sw: 'SW', w: 'W', nw: 'NW' },
  failure: {
    startTitle: 'Turmlog could not start',
    startHint: 'Nothing was deleted. Free some storage on the phone and try again.',
    crashTitle: 'This screen stopped working',
    crashHint: 'Your saved work is not affected.',
  },
};

const de: typeof en = {
  common: {
    allow: 'Erlauben',
    back: 'Zurück',
    close: 'Schließen',
    loading: 'Lädt',
    noAppForThis: 'Keine App auf diesem Handy kann das öffnen.',
    readFailed: 'Das ließ sich nicht laden',
    remove: 'Entfernen',
    retry: 'Erneut versuchen',
    saveFailed: 'Das ließ sich nicht speichern. Ist der Speicher voll?',
    undo: 'Rückgängig',
    unknown: 'Unbekannt',
  },
  tabs: { Map: 'Karte', Search: 'Suche' },
  age: {
    unknown: 'Alter unbekannt',
    justNow: 'gerade eben',
    minutes: 'vor {{count}} Min.',
    hours: 'vor {{count}} Std.',
    days: 'vor {{count}} Tagen',
  },
  compass: { n: 'N', ne: 'NO', e: 'O', se: 'SO', s: 'S', sw: 'SW', w: 'W', nw: 'NW' },
  failure: {
    startTitle: 'Turmlog konnte nicht starten',
    startHint: 'Nichts wurde gelöscht. Gib Speicher auf dem Handy frei und versuche es erneut.',
    crashTitle: 'Diese Ansicht ist abgestürzt',
    crashHint: 'Deine gespeicherte Arbeit ist nicht betroffen.',
  },
};

export const common = { en, de };
