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
    today: 'Today',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    undo: 'Undo',
    unknown: 'Unknown',
  },
  tabs: { Map: 'Map', Search: 'Search', Favorites: 'Favorites' },
  numberProblem: {
    empty: 'Enter a number.',
    notANumber: 'This is not a number.',
    notPositive: 'Enter a number greater than 0.',
    tooFine: 'Use at most one decimal.',
    ambiguous:
      'Is that {{asDecimal, number}} or {{asThousands}}? Leave out the separator, or add a 0 to the decimals.',
    outOfRange: 'Enter a number from {{min, number}} to {{max, number}}.',
  },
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
    today: 'Heute',
    previousDay: 'Voriger Tag',
    nextDay: 'Nächster Tag',
    undo: 'Rückgängig',
    unknown: 'Unbekannt',
  },
  tabs: { Map: 'Karte', Search: 'Suche', Favorites: 'Favoriten' },
  numberProblem: {
    empty: 'Gib eine Zahl ein.',
    notANumber: 'Das ist keine Zahl.',
    notPositive: 'Gib eine Zahl größer als 0 ein.',
    tooFine: 'Nimm höchstens eine Nachkommastelle.',
    ambiguous:
      'Meinst du {{asDecimal, number}} oder {{asThousands}}? Lass das Trennzeichen weg oder häng den Nachkommastellen eine 0 an.',
    outOfRange: 'Gib eine Zahl von {{min, number}} bis {{max, number}} ein.',
  },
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
