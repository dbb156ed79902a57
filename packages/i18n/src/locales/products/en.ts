export const english = {
  one: "Product",
  add: "New product",
  none: "No product",
  empty: "No products yet",
  nameExample: "Sealed unit 4-16-4",
  pricedBy: "Priced by",
  pricePerUnit: "{{price}} / {{unit}}",
  step: "Round each side up to a multiple of",
  minimum: "Minimum for each piece",
  addFraction: "Add a fraction",
  duplicateName: "Its price is {{price}}. Two products with one name are hard to tell apart.",
};
