const en = {
  billing: {
    product: 'Turmlog Pro',
    status: {
      none: 'Not subscribed',
      trial: 'Free month ends {{date}}',
      active: 'Subscribed',
      expired: 'Ended. You are on the free tier.',
    },
    see: 'See subscription',
    headline: {
      all: 'Every tool for the tower.',
      forecast: 'The full 14-day forecast.',
      lmra: 'An LMRA before every job.',
      pdf: 'Reports, ready to send.',
      export: 'All your jobs as PDFs.',
      nearby: 'Beds, fuel and food nearby.',
    },
    benefit: {
      forecast: '14-day forecast',
      lmra: 'LMRA',
      pdf: 'PDF reports',
      nearby: 'Nearby places',
    },
    benefitDetail: {
      forecast: 'Work windows at hub height',
      lmra: 'A locked record before every job',
      pdf: 'Photos and findings, ready to sign',
      nearby: 'Hotels, fuel and food around the site',
    },
    trialTerms: '1 month free. It ends by itself.',
    jobsStay: 'Your jobs stay readable and exportable.',
    whereToExport: 'You still get the PDFs of all your jobs: in Settings, tap “{{action}}”.',
    startTrial: 'Start free month',
    subscribe: { month: 'Subscribe for {{price}} a month', year: 'Subscribe for {{price}} a year' },
    renews: 'The subscription renews until you cancel it in the store.',
    notOnSale: 'The subscription is not on sale yet.',
    loadPrice: 'Load the price again',
    restore: 'Restore purchases',
    restored: 'Your subscription is restored.',
    nothingToRestore: 'No subscription was found.',
    terms: 'Terms',
    privacy: 'Privacy',
    failed: {
      startTrial: 'The free month could not be started. Nothing has changed.',
      purchase: 'The purchase failed. Nothing has changed.',
      restore: 'Purchases could not be restored. Nothing has changed.',
    },
  },
};

const de: typeof en = {
  billing: {
    product: 'Turmlog Pro',
    status: {
      none: 'Kein Abo',
      trial: 'Gratismonat endet am {{date}}',
      active: 'Abonniert',
      expired: 'Abgelaufen. Du nutzt die Gratisversion.',
    },
    see: 'Abo ansehen',
    headline: {
      all: 'Alles für den Turm.',
      forecast: 'Die volle Prognose für 14 Tage.',
      lmra: 'Eine LMRA vor jedem Auftrag.',
      pdf: 'Berichte, fertig zum Senden.',
      export: 'Alle Aufträge als PDF.',
      nearby: 'Hotels, Tanken und Essen in der Nähe.',
    },
    benefit: {
      forecast: '14-Tage-Prognose',
      lmra: 'LMRA',
      pdf: 'PDF-Berichte',
      nearby: 'Umgebung',
    },
    benefitDetail: {
      forecast: 'Arbeitsfenster auf Nabenhöhe',
      lmra: 'Dein Nachweis vor jedem Auftrag',
      pdf: 'Mit Fotos, Mängeln, Unterschriftsfeld',
      nearby: 'Hotels, Tankstellen und Essen',
    },
    trialTerms: '1 Monat gratis. Endet automatisch.',
    jobsStay: 'Deine Aufträge bleiben lesbar und exportierbar.',
    whereToExport:
      'Die PDFs aller Aufträge bekommst du weiterhin: Tippe in den Einstellungen auf „{{action}}“.',
    startTrial: 'Gratismonat starten',
    subscribe: {
      month: 'Für {{price}} im Monat abonnieren',
      year: 'Für {{price}} im Jahr abonnieren',
    },
    renews: 'Das Abo verlängert sich, bis du es im Store kündigst.',
    notOnSale: 'Das Abo ist noch nicht erhältlich.',
    loadPrice: 'Preis erneut laden',
    restore: 'Käufe wiederherstellen',
    restored: 'Dein Abo ist wiederhergestellt.',
    nothingToRestore: 'Es wurde kein Abo gefunden.',
    terms: 'AGB',
    privacy: 'Datenschutz',
    failed: {
      startTrial: 'Der Gratismonat ließ sich nicht starten. Nichts wurde geändert.',
      purchase: 'Der Kauf ist fehlgeschlagen. Nichts wurde geändert.',
      restore: 'Die Käufe ließen sich nicht wiederherstellen. Nichts wurde geändert.',
    },
  },
};

export const billing = { en, de };
