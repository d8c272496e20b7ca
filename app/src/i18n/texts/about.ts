const en = {
  about: {
    title: 'About',
    privacyHint: 'No account',
    legalNotice: 'Legal notice',
    version: 'Turmlog {{version}} · Your work stays on this phone.',
  },
  errorLog: {
    share: 'Share error log',
    hint: 'Without your texts or positions',
    empty: 'No errors have been recorded.',
  },
  sources: {
    title: 'Sources and licences',
    register: {
      title: 'Turbines',
      text: 'Bundesnetzagentur, Marktstammdatenregister. Data licence Germany – attribution – version 2.0. Turmlog has changed the data: it leaves out entries and tidies names.',
    },
    weather: {
      title: 'Weather',
      text: 'Weather data by Open-Meteo.com, licensed under CC BY 4.0. Wind and gusts at the hub, and the risk of ice, are Turmlog’s own calculations from that data.',
    },
    warnings: {
      title: 'Official warnings',
      text: 'Deutscher Wetterdienst, by way of Bright Sky. Their wording is unchanged.',
    },
    places: {
      title: 'Places and addresses',
      text: '© OpenStreetMap contributors, under the Open Database License (ODbL).',
    },
    map: {
      title: 'Base map',
      text: 'Apple Maps on an iPhone, and Google Maps on Android. Their notices are on the map.',
    },
    news: {
      title: 'News',
      text: 'Headlines and extracts belong to the publisher that each item names.',
    },
  },
  libraries: {
    title: 'Open-source licences',
    total: '{{total, number}} libraries and fonts',
    noNotice: 'Licensed under {{licence}}. This package comes without a notice of its own.',
  },
};

const de: typeof en = {
  about: {
    title: 'Über Turmlog',
    privacyHint: 'Kein Konto',
    legalNotice: 'Impressum',
    version: 'Turmlog {{version}} · Deine Aufträge bleiben auf diesem Handy.',
  },
  errorLog: {
    share: 'Fehlerprotokoll teilen',
    hint: 'Ohne deine Texte und Standorte',
    empty: 'Es wurden keine Fehler aufgezeichnet.',
  },
  sources: {
    title: 'Quellen und Lizenzen',
    register: {
      title: 'Anlagen',
      text: 'Bundesnetzagentur, Marktstammdatenregister. Datenlizenz Deutschland – Namensnennung – Version 2.0. Turmlog hat die Daten verändert: Es lässt Einträge weg und bereinigt Namen.',
    },
    weather: {
      title: 'Wetter',
      text: 'Wetterdaten von Open-Meteo.com, lizenziert unter CC BY 4.0. Wind und Böen an der Nabe und die Eisgefahr berechnet Turmlog selbst aus diesen Daten.',
    },
    warnings: {
      title: 'Amtliche Warnungen',
      text: 'Deutscher Wetterdienst, bezogen über Bright Sky. Ihr Wortlaut ist unverändert.',
    },
    places: {
      title: 'Orte und Adressen',
      text: '© OpenStreetMap-Mitwirkende, unter der Open Database License (ODbL).',
    },
    map: {
      title: 'Hintergrundkarte',
      text: 'Apple Karten auf dem iPhone, Google Maps auf Android. Ihre Hinweise stehen auf der Karte.',
    },
    news: {
      title: 'Nachrichten',
      text: 'Überschriften und Auszüge gehören dem Verlag, den die Meldung nennt.',
    },
  },
  libraries: {
    title: 'Open-Source-Lizenzen',
    total: '{{total, number}} Bibliotheken und Schriften',
    noNotice: 'Lizenziert unter {{licence}}. Diesem Paket liegt kein eigener Lizenztext bei.',
  },
};

export const about = { en, de };
