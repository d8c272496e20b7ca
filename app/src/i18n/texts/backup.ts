const en = {
  backup: {
    title: 'Backup',
    make: 'Make a backup',
    makePart: 'Make part {{number}} of {{total}}',
    remakePart: 'Make part {{number}} again',
    part: 'Part {{number}} of {{total}}',
    incomplete: 'The backup is not complete yet',
    incompleteHint:
      'Your work needs {{total}} files. Part {{number}} is saved, so make the next one. Stay on this screen until the last.',
    partRestored: 'Part {{number}} of {{total}} is restored',
    last: 'Last made {{time}}',
    never: 'None made on this phone yet',
    hint: 'Keep the file somewhere other than this phone. It is not encrypted, and holds your photos and notes.',
    notMade: 'No backup was made',
    restore: 'Restore a backup',
    start: 'Bring your work onto this phone',
    startHint:
      'Choose a backup or a colleague’s hand-over, from an iPhone or from Android. You see what it adds before anything changes.',
    choose: 'Choose a file',
    madeOn: 'Backup of {{time}}',
    nothingNew: 'This phone already has all of it',
    confirm: 'Restore',
    progress: '{{done}} of {{total}} files',
    restored: 'Your work is restored',
    notRestored: 'Nothing was changed',
    lostFiles: {
      onPhone_one: '1 file is not in the backup',
      onPhone_other: '{{count}} files are not in the backup',
      onPhoneHint:
        'Everything else is in it. Restoring an earlier backup puts back what is missing on this phone:',
      inFile_one: '1 file of this backup is damaged or missing',
      inFile_other: '{{count}} files of this backup are damaged or missing',
      inFileHint: 'Everything else is intact. Another copy or an earlier backup may have:',
    },
    problem: {
      foreign:
        'This file is not a Turmlog backup. Choose the zip whose name starts with “Turmlog-Backup” or “Turmlog-Handover”.',
      newerFormat: 'A newer version of Turmlog made this backup. Update the app first.',
      severalBackups: 'This zip holds several backups or parts. Zip each folder by itself.',
      notSavedToFolder: 'The file did not arrive whole in that folder. Choose another one.',
      tooLarge: 'This file is larger than 4 GB, which no Turmlog backup is.',
      workDamaged: 'The database on this phone is damaged. In Settings, tap “Rescue your work”.',
      unsafePath: 'This zip has paths that lead out of its folder, which no Turmlog backup has.',
      damaged: 'The file is cut off or damaged. Copy it to this phone again.',
      fileTooLarge:
        'A backup cannot hold a file of more than 200 MB. Share that PDF, then delete it.',
      tooManyJobs: 'These jobs do not fit into one file. Hand them over in smaller groups.',
      notOpened: 'The file could not be opened. Save it on this phone, then choose it again.',
      storage: 'The phone’s storage is full. Free some space and try again.',
      other: 'A file could not be read or written. Try again.',
    },
  },
};

const de: typeof en = {
  backup: {
    title: 'Sicherung',
    make: 'Sicherung erstellen',
    makePart: 'Teil {{number}} von {{total}} erstellen',
    remakePart: 'Teil {{number}} erneut erstellen',
    part: 'Teil {{number}} von {{total}}',
    incomplete: 'Die Sicherung ist noch nicht vollständig',
    incompleteHint:
      'Die Sicherung besteht aus {{total}} Dateien. Teil {{number}} ist gespeichert, erstelle jetzt den nächsten. Bleib bis zum letzten in dieser Ansicht.',
    partRestored: 'Teil {{number}} von {{total}} ist eingespielt',
    last: 'Zuletzt {{time}}',
    never: 'Auf diesem Handy noch keine',
    hint: 'Leg die Datei außerhalb dieses Handys ab. Sie ist unverschlüsselt und enthält deine Fotos und Notizen.',
    notMade: 'Keine Sicherung erstellt',
    restore: 'Sicherung einspielen',
    start: 'Hol deine Daten auf dieses Handy',
    startHint:
      'Wähle eine Sicherung oder eine Übergabe, egal ob vom iPhone oder von Android. Du siehst vorher, was dazukommt.',
    choose: 'Datei wählen',
    madeOn: 'Sicherung vom {{time}}',
    nothingNew: 'Alles ist schon auf diesem Handy',
    confirm: 'Einspielen',
    progress: '{{done}} von {{total}} Dateien',
    restored: 'Deine Daten sind wieder da',
    notRestored: 'Nichts wurde geändert',
    lostFiles: {
      onPhone_one: '1 Datei fehlt in der Sicherung',
      onPhone_other: '{{count}} Dateien fehlen in der Sicherung',
      onPhoneHint:
        'Alles andere ist enthalten. Eine frühere Sicherung bringt zurück, was auf diesem Handy fehlt:',
      inFile_one: '1 Datei dieser Sicherung ist beschädigt oder fehlt',
      inFile_other: '{{count}} Dateien dieser Sicherung sind beschädigt oder fehlen',
      inFileHint:
        'Alles andere ist intakt. Eine andere Kopie oder frühere Sicherung hat vielleicht noch:',
    },
    problem: {
      foreign:
        'Diese Datei ist keine Turmlog-Sicherung. Wähle die ZIP-Datei, deren Name mit „Turmlog-Backup“ oder „Turmlog-Handover“ beginnt.',
      newerFormat:
        'Diese Sicherung stammt aus einer neueren Version von Turmlog. Aktualisiere zuerst die App.',
      severalBackups:
        'Diese ZIP-Datei enthält mehrere Sicherungen oder Teile. Packe jeden Ordner einzeln.',
      notSavedToFolder:
        'Die Datei wurde in diesem Ordner nicht vollständig gespeichert. Wähle einen anderen.',
      tooLarge: 'Diese Datei ist größer als 4 GB. So groß ist keine Turmlog-Sicherung.',
      workDamaged:
        'Die Datenbank auf diesem Handy ist beschädigt. Tippe in den Einstellungen auf „Daten retten“.',
      unsafePath:
        'Diese ZIP-Datei enthält Pfade, die aus ihrem Ordner führen. Sie ist keine Turmlog-Sicherung.',
      damaged:
        'Die Datei ist unvollständig oder beschädigt. Kopiere sie noch einmal auf dieses Handy.',
      fileTooLarge:
        'Dateien über 200 MB passen nicht in eine Sicherung. Teile dieses PDF und lösche es dann.',
      tooManyJobs: 'Diese Aufträge passen nicht in eine Datei. Übergib sie in kleineren Gruppen.',
      notOpened:
        'Die Datei ließ sich nicht öffnen. Speichere sie auf diesem Handy und wähle sie noch einmal.',
      storage: 'Der Speicher ist voll. Gib Platz frei und versuche es erneut.',
      other: 'Eine Datei ließ sich nicht lesen oder schreiben. Versuche es erneut.',
    },
  },
};

export const backup = { en, de };
