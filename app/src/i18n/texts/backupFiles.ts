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
