const en = {
  damage: {
    nothingDeleted: 'Nothing was deleted.',
    actionFailed: 'That did not work',
    workTitle: 'Your work could not be opened',
    workHint:
      'Its database may be damaged. Nothing was deleted. You can share the files for repair, and go on with a backup.',
    partlyTitle: 'Some of your work is damaged',
    partlyHint: 'Share the database for repair, or go on with a backup.',
    rescue: 'Rescue your work',
    recordsLeftOut: 'Damaged records are not in this backup',
    jobLeftOut: 'A damaged job is left out with its photos, LMRAs and PDFs.',
    shareFiles: 'Share the database files',
    startEmpty: 'Set aside and restore',
    startEmptyQuestion: 'Set the database aside?',
    startEmptyMessage:
      'Turmlog starts without jobs, and you can restore a backup. The database, photos and PDFs stay on this phone, and Settings offers them for sharing.',
    startEmptyConfirm: 'Set aside',
    shareSetAside: 'Share the damaged database',
    shareSetAsideHint: 'It was set aside, and may hold work that is in no backup.',
    limitsTitle: 'Enter your wind limits again',
    limitsHint:
      'Your settings could not be read, and Turmlog does not guess a limit. Your jobs are not affected. Afterwards, check the other settings too.',
    saveLimits: 'Save limits',
    readAgain: 'Try reading them again',
  },
};

const de: typeof en = {
  damage: {
    nothingDeleted: 'Nichts wurde gelöscht.',
    actionFailed: 'Das hat nicht geklappt',
    workTitle: 'Deine Daten ließen sich nicht öffnen',
    workHint:
      'Die Datenbank ist vielleicht beschädigt. Nichts wurde gelöscht. Du kannst die Dateien zur Reparatur teilen und mit einer Sicherung weitermachen.',
    partlyTitle: 'Ein Teil deiner Daten ist beschädigt',
    partlyHint: 'Teile die Datenbank zur Reparatur oder mach mit einer Sicherung weiter.',
    rescue: 'Daten retten',
    recordsLeftOut: 'Beschädigte Einträge fehlen in dieser Sicherung',
    jobLeftOut: 'Ein beschädigter Auftrag fehlt samt Fotos, LMRAs und PDFs.',
    shareFiles: 'Datenbank teilen',
    startEmpty: 'Beiseitelegen, Sicherung einspielen',
    startEmptyQuestion: 'Datenbank beiseitelegen?',
    startEmptyMessage:
      'Turmlog startet ohne Aufträge, und du kannst eine Sicherung einspielen. Datenbank, Fotos und PDFs bleiben auf diesem Handy und lassen sich in den Einstellungen teilen.',
    startEmptyConfirm: 'Beiseitelegen',
    shareSetAside: 'Beschädigte Datenbank teilen',
    shareSetAsideHint:
      'Sie wurde beiseitegelegt und kann Daten enthalten, die nicht gesichert sind.',
    limitsTitle: 'Gib deine Windgrenzwerte neu ein',
    limitsHint:
      'Deine Einstellungen ließen sich nicht lesen, und Turmlog setzt keinen Grenzwert auf Verdacht. Deine Aufträge sind nicht betroffen. Prüfe danach auch die übrigen Einstellungen.',
    saveLimits: 'Grenzwerte speichern',
    readAgain: 'Erneut lesen',
  },
};

export const damage = { en, de };
