const en = {
  marks: {
    title: 'Marks',
    none: 'No marks',
    shapes: { arrow: 'Arrow', circle: 'Circle' },
    counts: {
      arrow_one: '1 arrow',
      arrow_other: '{{count}} arrows',
      circle_one: '1 circle',
      circle_other: '{{count}} circles',
    },
    hints: {
      arrow: 'Tap the spot, or drag towards it.',
      circle: 'Tap the spot, or drag outwards from it.',
    },
    undo: 'Undo',
    enlarge: 'Enlarge',
    showWhole: 'Whole',
  },
};

const de: typeof en = {
  marks: {
    title: 'Markierungen',
    none: 'Keine Markierungen',
    shapes: { arrow: 'Pfeil', circle: 'Kreis' },
    counts: {
      arrow_one: '1 Pfeil',
      arrow_other: '{{count}} Pfeile',
      circle_one: '1 Kreis',
      circle_other: '{{count}} Kreise',
    },
    hints: {
      arrow: 'Tippe auf die Stelle oder ziehe zu ihr hin.',
      circle: 'Tippe auf die Stelle oder ziehe von ihr weg.',
    },
    undo: 'Rückgängig',
    enlarge: 'Größer',
    showWhole: 'Ganz',
  },
};

export const marks = { en, de };
