const en = {
  news: {
    title: 'News',
    updated: 'Updated: {{age}}',
    refresh: 'Refresh the news',
    refreshFailed: 'The news could not be refreshed.',
    none: 'No news yet',
    noneHint: 'Headlines load when you have a signal, and then stay on the phone.',
  },
};

const de: typeof en = {
  news: {
    title: 'Nachrichten',
    updated: 'Stand: {{age}}',
    refresh: 'Nachrichten aktualisieren',
    refreshFailed: 'Die Nachrichten ließen sich nicht aktualisieren.',
    none: 'Noch keine Nachrichten',
    noneHint: 'Die Meldungen werden bei Empfang geladen und bleiben dann auf dem Handy.',
  },
};

export const news = { en, de };
