const en = {
  siteNotes: {
    title: 'Site notes',
    add: 'Add site notes',
    edit: 'Edit site notes',
    summary: 'Tower ID, control room and access, for the emergency card',
    fields: { towerId: 'Tower ID', controlRoom: 'Control room’s number', access: 'Access' },
    towerIdHint:
      'The large letters and digits painted on the tower. Dispatchers look the turbine up by them.',
    registerNumber: 'This is a register number. Dispatchers cannot look it up.',
    numberHint: 'Give one number with its area code, and it can be dialled with a tap.',
    dials: 'Turmlog dials {{number}}.',
    accessPlaceholder: 'Track, gate, key',
    notedAt: 'Noted at {{name}} in the same farm',
    all: 'All turbines with your notes',
    none: 'No site notes',
    noneHint: 'Open a turbine to add some.',
    addControlRoom: 'Add control room',
    callControlRoom: 'Call control room',
  },
  plan: {
    title: 'Farm plan',
    subtitle: 'Farm plan · works offline',
    north: 'North is up',
    scale: 'Scale bar: {{length}}',
    you: 'You',
    centre: 'Show me and the turbine',
    group: '{{count}} turbines here',
    gps: 'Position: {{quality}}',
    details: 'Details',
  },
};

const de: typeof en = {
  siteNotes: {
    title: 'Standortnotizen',
    add: 'Standortnotizen anlegen',
    edit: 'Notizen bearbeiten',
    summary: 'Kennung, Leitwarte und Zufahrt für die Notfallkarte',
    fields: { towerId: 'Kennung am Turm', controlRoom: 'Nummer der Leitwarte', access: 'Zufahrt' },
    towerIdHint:
      'Die großen Buchstaben und Ziffern am Turm. Damit findet die Leitstelle die Anlage.',
    registerNumber: 'Das ist eine MaStR-Nummer. Die Leitstelle kann damit nichts anfangen.',
    numberHint: 'Gib genau eine Nummer mit Vorwahl an, dann lässt sie sich direkt wählen.',
    dials: 'Turmlog wählt {{number}}.',
    accessPlaceholder: 'Weg, Schranke, Schlüssel',
    notedAt: 'Notiert bei {{name}} im selben Park',
    all: 'Alle Anlagen mit deinen Notizen',
    none: 'Keine Standortnotizen',
    noneHint: 'Öffne eine Anlage, um welche anzulegen.',
    addControlRoom: 'Leitwarte notieren',
    callControlRoom: 'Leitwarte anrufen',
  },
  plan: {
    title: 'Parkplan',
    subtitle: 'Parkplan · offline verfügbar',
    north: 'Norden ist oben',
    scale: 'Maßstab: {{length}}',
    you: 'Du',
    centre: 'Mich und die Anlage zeigen',
    group: '{{count}} Anlagen hier',
    gps: 'Position: {{quality}}',
    details: 'Details',
  },
};

export const site = { en, de };
