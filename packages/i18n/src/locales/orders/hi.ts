import type { Catalogue } from "../../catalogue";

export const hindi = (): Catalogue<"hi">["orders"] => ({
  title: "ऑर्डर",
  orderGlass: "काँच ऑर्डर करें",
  orderMaterials: "सामान ऑर्डर करें",
  expectedOn: "{{date}} तक आना है",
  states: {
    draft: "ड्राफ़्ट",
    ordered: "ऑर्डर दिया",
    partReceived: "कुछ मिला",
    received: "मिल गया",
    closed: "बंद",
    late: "लेट",
  },
  errors: {
    notDraft: "{{number}} दिया जा चुका है, इसलिए इसका सामान नहीं बदल सकता।",
    notOrdered: "{{number}} की कोई डिलीवरी आनी नहीं है।",
    hasDeliveries: "{{number}} की डिलीवरी दर्ज हैं। पहले उन्हें रद्द करें।",
    noItems: "{{number}} में कुछ नहीं बचा। इसे बदलें या डिलीट करें।",
    emptyOrder: "ऑर्डर में कम से कम एक चीज़ रखें।",
    emptyDelivery: "जो आया है वह भरें।",
    deliveryUsed:
      "यह डिलीवरी रद्द नहीं हो सकती: इसमें {{name}} {{delivered}} आया था, और स्टॉक में सिर्फ़ {{available}} है। पहले उसके इस्तेमाल की एंट्री डिलीट करें।",
    materialOnOrder: "यह सामान ऑर्डर {{number}} में है। पहले वह ऑर्डर रिसीव, बंद या डिलीट करें।",
  },
});
