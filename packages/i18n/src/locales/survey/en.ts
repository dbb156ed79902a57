export const english = {
  errors: {
    openingLimit: "A job can have at most {{limit}} openings. Put the rest on another job.",
    invalidCut: "“{{part}}” comes to 0 or less for “{{opening}}”. Check the size and the recipe.",
    shortage: "You are {{short}} short of {{name}}, so nothing was logged.",
    materialInRecipe: "“{{product}}” is made of this material. Take it out of that recipe first.",
  },
  styles: {
    pane: "Pane",
    fixed: "Fixed frame",
    casementLeft: "Casement, hinged left",
    casementRight: "Casement, hinged right",
    awningTop: "Awning, hinged at top",
    awningBottom: "Hopper, hinged at bottom",
    doorLeft: "Door, hinged left",
    doorRight: "Door, hinged right",
    sliding: "Sliding, {{panels}} panels",
    run: "Run of {{panels}} panels",
  },
  style: "Style",
};
