export type TypedOpening = readonly [label: string, width: string, height: string, pieces: string];

/** In mm. They measure 8.636 m², and come to 9.243 m² with a step of 50 mm and a minimum of 0.3 m². */
export const SEALED_UNITS: ReadonlyArray<TypedOpening> = [
  ["Kitchen left", "1142", "1036", "1"],
  ["Kitchen right", "1138", "1036", "1"],
  ["Fanlight left", "412", "286", "1"],
  ["Fanlight right", "410", "286", "1"],
  ["Dining room", "1764", "1212", "1"],
  ["Landing", "548", "1630", "1"],
  ["Bedroom left", "1085", "1140", "1"],
  ["Bedroom right", "1080", "1140", "1"],
  ["Bathroom", "600", "900", "1"],
];

/** Twelve, in inches. They come to 188 ft² with a step of 6 in and a minimum of 10 ft². */
export const SLIDING_WINDOWS: ReadonlyArray<TypedOpening> = [
  ["Hall", "47 1/2", "36", "4"],
  ["Bedroom", "59 1/4", "47 1/2", "6"],
  ["Bath", "23", "17 3/8", "2"],
];
