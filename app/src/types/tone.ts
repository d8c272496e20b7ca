export type Tone = 'go' | 'caution' | 'stop' | 'unknown';
