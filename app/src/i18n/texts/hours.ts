const en = {
  hours: {
    title: 'Hours',
    week: 'Week {{number}} · {{year}}',
    previousWeek: 'Previous week',
    nextWeek: 'Next week',
    thisWeek: 'This week',
    emptyTitle: 'No times in this week',
    emptyHint: 'Record them in a job under Times. They are summed here by person and day.',
    toCheck: 'Check before sharing',
    share: 'Share as CSV',
    fileName: 'Turmlog_Hours_{{year}}-W{{number}}.csv',
    columns: {
      day: 'Day',
      person: 'Person',
      kind: 'Kind',
      from: 'From',
      to: 'To',
      break: 'Break in min',
      hours: 'Hours',
      distance: 'km',
      job: 'Job',
      turbine: 'Turbine',
      customer: 'Customer',
      orderNumber: 'Order number',
      note: 'Note',
    },
  },
};

const de: typeof en = {
  hours: {
    title: 'Stunden',
    week: 'KW {{number}} · {{year}}',
    previousWeek: 'Vorige Woche',
    nextWeek: 'Nächste Woche',
    thisWeek: 'Diese Woche',
    emptyTitle: 'Keine Zeiten in dieser Woche',
    emptyHint:
      'Trage sie im Auftrag unter „Zeiten“ ein. Hier stehen dann die Summen je Person und Tag.',
    toCheck: 'Vor dem Teilen prüfen',
    share: 'Als CSV teilen',
    fileName: 'Turmlog_Stunden_{{year}}-KW{{number}}.csv',
    columns: {
      day: 'Tag',
      person: 'Person',
      kind: 'Art',
      from: 'Von',
      to: 'Bis',
      break: 'Pause in Min.',
      hours: 'Stunden',
      distance: 'km',
      job: 'Auftrag',
      turbine: 'Anlage',
      customer: 'Kunde',
      orderNumber: 'Auftragsnummer',
      note: 'Hinweis',
    },
  },
};

export const hours = { en, de };
