const en = {
  handOver: {
    start: 'Hand over',
    title_one: 'Hand over 1 job',
    title_other: 'Hand over {{count}} jobs',
    withSiteNotes: 'Include site notes, which can hold gate codes',
    hint: 'All entries, photos, signatures and PDFs go along, unencrypted. Your colleague opens the file in Settings with “Restore a backup”.',
    share: 'Share file',
    notMade: 'Nothing was handed over',
    restoreHint: 'Or a colleague’s hand-over',
    restore: 'Restore a hand-over',
    madeOn: 'Hand-over of {{time}}',
    restored: 'The hand-over is on this phone',
    lostFiles: {
      onPhone_one: '1 file is not in the hand-over',
      onPhone_other: '{{count}} files are not in the hand-over',
      onPhoneHint: 'Everything else is in it. This phone has lost or cannot read:',
      inFile_one: '1 file of this hand-over is damaged or missing',
      inFile_other: '{{count}} files of this hand-over are damaged or missing',
      inFileHint: 'Everything else is intact. Your colleague may still have:',
    },
  },
};

const de: typeof en = {
  handOver: {
    start: 'Übergeben',
    title_one: '1 Auftrag übergeben',
    title_other: '{{count}} Aufträge übergeben',
    withSiteNotes: 'Standortnotizen mitgeben (können Torcodes enthalten)',
    hint: 'Alle Einträge, Fotos, Unterschriften und PDFs gehen unverschlüsselt mit. Das andere Handy öffnet die Datei in den Einstellungen mit „Sicherung einspielen“.',
    share: 'Datei teilen',
    notMade: 'Nichts wurde übergeben',
    restoreHint: 'Oder eine Übergabe aus dem Team',
    restore: 'Übergabe einspielen',
    madeOn: 'Übergabe vom {{time}}',
    restored: 'Die Übergabe ist auf diesem Handy',
    lostFiles: {
      onPhone_one: '1 Datei fehlt in der Übergabe',
      onPhone_other: '{{count}} Dateien fehlen in der Übergabe',
      onPhoneHint: 'Alles andere ist enthalten. Auf diesem Handy fehlt oder ist nicht lesbar:',
      inFile_one: '1 Datei dieser Übergabe ist beschädigt oder fehlt',
      inFile_other: '{{count}} Dateien dieser Übergabe sind beschädigt oder fehlen',
      inFileHint: 'Alles andere ist intakt. Das andere Handy hat vielleicht noch:',
    },
  },
};

export const handOver = { en, de };
