:root {
  color-scheme: light dark;
  --sea: light-dark(#dce5f0, #0a1524);
  --abroad: light-dark(#eef2f7, #101a28);
  --land: light-dark(#fff, #1a2738);
  --border: light-dark(#b6c4d6, #3a4d66);
  --ink: light-dark(#435367, #aab9ca);
}

.stage,
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
}

.phone {
  flex-direction: column;
  overflow: hidden;
}

.phone :is(input, textarea) {
  outline: none;
  field-sizing: content;
}

/* A finger draws on these. Chromium would otherwise take its stroke to scroll or to go back. */
.phone [role='img'] {
  touch-action: none;
}

.switches {
  display: none;
}

/* In a window as small as a phone, the app fills it. */
@media (width > 700px) {
  .stage {
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: light-dark(#ccd4df, #1c2532);
  }

  .phone {
    flex: none;
    width: 390px;
    height: min(780px, 92vh);
    border: 5px solid #0b1a2c;
    border-radius: 28px;
  }

  .switches {
    display: grid;
    gap: 14px;
    width: 220px;
    font: 15px IBMPlexSans_400Regular;
  }

  .switches label {
    display: grid;
    gap: 4px;
  }

  .switches :is(select, input) {
    padding: 8px;
    font: inherit;
  }
}

.map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  overflow: clip;
  touch-action: none;
  user-select: none;
  background: var(--sea);
}

.map .country {
  fill: var(--abroad);
  fill-opacity: 1;
  stroke: var(--border);
  stroke-width: 1;
}

.map .germany {
  fill: var(--land);
}

.map .city {
  color: var(--ink);
  font: 13px IBMPlexSans_400Regular;
  white-space: nowrap;
}

.map .pin {
  position: absolute;
  translate: -50% -50%;
}

/* Leaflet's own style sheet refers to images, which Metro cannot bundle from CSS. */
.map :is(.leaflet-pane, .leaflet-pane > svg, .leaflet-marker-icon) {
  position: absolute;
  top: 0;
  left: 0;
}
