import type { Catalogue } from "../../catalogue";

export const hindi = (): Catalogue<"hi">["products"] => ({
  one: "उत्पाद",
  add: "नया उत्पाद",
  none: "कोई उत्पाद नहीं",
  empty: "अभी कोई उत्पाद नहीं",
  nameExample: "2 ट्रैक स्लाइडिंग खिड़की",
  pricedBy: "रेट की यूनिट",
  pricePerUnit: "{{price}} / {{unit}}",
  step: "हर साइड को इसके अगले गुणज तक बढ़ाएँ",
  minimum: "हर पीस का कम से कम नाप",
  addFraction: "इंच का हिस्सा जोड़ें",
  duplicateName: "उसका रेट {{price}} है। एक ही नाम के दो उत्पादों में फ़र्क़ करना मुश्किल होगा।",
});
