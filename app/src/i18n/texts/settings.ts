const en = {
  settings: {
    title: 'Settings',
    work: 'Work',
    windLimit: 'Wind limit',
    windLimitHint: 'Gust at hub, as your employer sets it',
    raise: 'Raise: {{label}}',
    lower: 'Lower: {{label}}',
    limitStays: 'The limit stays at {{limit}} m/s.',
    units: 'Units',
    metric: 'Metric',
    imperial: 'Imperial',
    language: 'Language',
    languages: { system: 'Phone', de: 'Deutsch', en: 'English' },
    directory: 'Turbine directory',
    directoryDate: '{{total, number}} turbines as of {{date}}',
    updateNow: 'Update now',
    upToDate: 'The directory is up to date.',
    updateFailed: 'The directory could not be updated. Try again with a signal.',
    clearHistory: 'Clear search history',
  },
};

const de: typeof en = {
  settings: {
    title: 'Einstellungen',
    work: 'Arbeit',
    windLimit: 'Windgrenzwert',
    windLimitHint: 'Böe an der Nabe, laut Arbeitgeber',
    raise: 'Erhöhen: {{label}}',
    lower: 'Senken: {{label}}',
    limitStays: 'Der Grenzwert bleibt bei {{limit}} m/s.',
    units: 'Einheiten',
    metric: 'Metrisch',
    imperial: 'Imperial',
    language: 'Sprache',
    languages: { system: 'Handy', de: 'Deutsch', en: 'English' },
    directory: 'Anlagenverzeichnis',
    directoryDate: '{{total, number}} Anlagen, Stand {{date}}',
    updateNow: 'Jetzt aktualisieren',
    upToDate: 'Das Verzeichnis ist aktuell.',
    updateFailed: 'Das Verzeichnis ließ sich nicht aktualisieren. Versuche es mit Netz erneut.',
    clearHistory: 'Suchverlauf löschen',
  },
};

export const settings = { en, de };
