const en = {
  nearby: {
    title: 'Nearby',
    category: 'Category',
    categories: {
      hotel: 'Hotels',
      fuel: 'Fuel',
      food: 'Food',
      supermarket: 'Supermarket',
      hospital: 'Hospital',
    },
    unnamed: {
      hotel: 'Place to stay',
      fuel: 'Fuel station',
      food: 'Place to eat',
      supermarket: 'Supermarket',
      hospital: 'Hospital',
    },
    pin: 'Pin {{number}}: {{name}}',
    chosenPin: 'Chosen: {{name}}',
    call: 'Call {{name}}',
    needsConnection: 'Needs connection',
    needsConnectionHint: 'The places could not be loaded. Check your signal, or try again later.',
    nothing: 'Nothing within {{radius}}',
    nothingHint:
      'OpenStreetMap has no such place around this turbine. Places abroad are not included.',
    emergency: 'In an emergency, call 112.',
    emergencyHint: 'Not every hospital takes emergencies.',
    smallPrint:
      'Distances are in a straight line from the turbine. Places abroad are not included.',
  },
  osmCredit: {
    places: 'Places: © OpenStreetMap contributors, ODbL',
    address: 'Address: © OpenStreetMap contributors, ODbL',
  },
  // prettier-ignore
  openingHours: {
    Mo: 'Mon', Tu: 'Tue', We: 'Wed', Th: 'Thu', Fr: 'Fri', Sa: 'Sat', Su: 'Sun',
    Mar: 'Mar', May: 'May', Oct: 'Oct', Dec: 'Dec',
    PH: 'holidays', off: 'closed', closed: 'closed', open: 'open', '24/7': 'Open 24 hours',
  },
};

const de: typeof en = {
  nearby: {
    title: 'Umgebung',
    category: 'Kategorie',
    categories: {
      hotel: 'Hotels',
      fuel: 'Tanken',
      food: 'Essen',
      supermarket: 'Supermarkt',
      hospital: 'Klinik',
    },
    unnamed: {
      hotel: 'Unterkunft',
      fuel: 'Tankstelle',
      food: 'Lokal',
      supermarket: 'Supermarkt',
      hospital: 'Krankenhaus',
    },
    pin: 'Markierung {{number}}: {{name}}',
    chosenPin: 'Ausgewählt: {{name}}',
    call: '{{name}} anrufen',
    needsConnection: 'Verbindung nötig',
    needsConnectionHint:
      'Die Orte ließen sich nicht laden. Prüfe den Empfang oder versuche es später.',
    nothing: 'Nichts im Umkreis von {{radius}}',
    nothingHint: 'OpenStreetMap kennt um diese Anlage keinen solchen Ort. Orte im Ausland fehlen.',
    emergency: 'Im Notfall 112 anrufen.',
    emergencyHint: 'Nicht jede Klinik hat eine Notaufnahme.',
    smallPrint: 'Entfernungen in Luftlinie ab der Anlage. Orte im Ausland fehlen.',
  },
  osmCredit: {
    places: 'Orte: © OpenStreetMap-Mitwirkende, ODbL',
    address: 'Adresse: © OpenStreetMap-Mitwirkende, ODbL',
  },
  // prettier-ignore
  openingHours: {
    Mo: 'Mo', Tu: 'Di', We: 'Mi', Th: 'Do', Fr: 'Fr', Sa: 'Sa', Su: 'So',
    Mar: 'Mär', May: 'Mai', Oct: 'Okt', Dec: 'Dez',
    PH: 'Feiertag', off: 'geschlossen', closed: 'geschlossen', open: 'geöffnet', '24/7': 'Rund um die Uhr',
  },
};

export const nearby = { en, de };
