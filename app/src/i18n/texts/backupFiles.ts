const en = {
  backupFiles: {
    saveToFolder: 'Save to a folder',
    saveToFolderHint: 'Makes a backup there and checks it',
    savedAndChecked: 'The file is saved and checked.',
    wasSaved: 'Was the backup saved?',
    wasPartSaved: 'Was part {{number}} of {{total}} saved?',
    wasSavedHint: 'Turmlog cannot see whether the file arrived. It counts once you say so.',
    saved: 'Yes, it is saved',
    notSaved: 'Not saved',
    reminder: 'Time for a backup',
    onPhone_one: '1 file is not in the backup',
    onPhone_other: '{{count}} files are not in the backup',
    onPhoneHint:
      'Everything else is in it. Restoring an earlier backup puts back what is missing on this phone:',
    inBackup_one: '1 file of this backup is damaged or missing',
    inBackup_other: '{{count}} files of this backup are damaged or missing',
    inBackupHint: 'Everything else is intact. Another copy or an earlier backup may have:',
    kinds: { photo: 'Photo {{number}}', report: 'PDF', heldPicture: 'Unsaved camera picture' },
    fileOfJob: '• {{file}} ({{job}})',
    showAll: 'Show all',
    checking: '{{done}} of {{total}} files checked',
    putBack: 'Files that this phone has lost',
    intactRestored: 'All that is intact is restored',
    intactIsHere: 'This phone already has all that is intact',
    missingParts_one: 'Part {{numbers}} of {{total}} is still missing.',
    missingParts_other: 'Parts {{numbers}} of {{total}} are still missing.',
    missingPhoto: 'The picture is missing.',
  },
};

const de: typeof en = {
  backupFiles: {
    saveToFolder: 'In Ordner speichern',
    saveToFolderHint: 'Sichert dorthin und prüft die Datei',
    savedAndChecked: 'Die Datei ist gespeichert und geprüft.',
    wasSaved: 'Wurde die Sicherung gespeichert?',
    wasPartSaved: 'Wurde Teil {{number}} von {{total}} gespeichert?',
    wasSavedHint:
      'Turmlog kann nicht prüfen, ob die Datei angekommen ist. Die Sicherung gilt erst mit deiner Bestätigung.',
    saved: 'Ja, gespeichert',
    notSaved: 'Nein',
    reminder: 'Zeit für eine Sicherung',
    onPhone_one: '1 Datei fehlt in der Sicherung',
    onPhone_other: '{{count}} Dateien fehlen in der Sicherung',
    onPhoneHint:
      'Alles andere ist enthalten. Eine frühere Sicherung bringt zurück, was auf diesem Handy fehlt:',
    inBackup_one: '1 Datei dieser Sicherung ist beschädigt oder fehlt',
    inBackup_other: '{{count}} Dateien dieser Sicherung sind beschädigt oder fehlen',
    inBackupHint:
      'Alles andere ist intakt. Eine andere Kopie oder frühere Sicherung hat vielleicht noch:',
    kinds: { photo: 'Foto {{number}}', report: 'PDF', heldPicture: 'Nicht gespeichertes Foto' },
    fileOfJob: '• {{file}} ({{job}})',
    showAll: 'Alle anzeigen',
    checking: '{{done}} von {{total}} Dateien geprüft',
    putBack: 'Dateien, die auf diesem Handy fehlen',
    intactRestored: 'Alle intakten Daten sind eingespielt',
    intactIsHere: 'Alle intakten Daten sind schon auf diesem Handy',
    missingParts_one: 'Teil {{numbers}} von {{total}} fehlt noch.',
    missingParts_other: 'Die Teile {{numbers}} von {{total}} fehlen noch.',
    missingPhoto: 'Das Foto fehlt.',
  },
};

export const backupFiles = { en, de };
