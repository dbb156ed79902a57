import type { Catalogue } from "../../catalogue";

export const hindi = (): Catalogue<"hi">["survey"] => ({
  errors: {
    openingLimit: "एक काम में ज़्यादा से ज़्यादा {{limit}} ओपनिंग हो सकती हैं। बाकी दूसरे काम में रखें।",
    invalidCut: "“{{opening}}” के लिए “{{part}}” की लंबाई 0 या उससे कम आती है। नाप और पुर्ज़ों की सूची जाँचें।",
    shortage: "{{name}} {{short}} कम है, इसलिए कुछ दर्ज नहीं हुआ।",
    materialInRecipe: "“{{product}}” इस सामग्री से बनता है। पहले इसे उसके पुर्ज़ों की सूची से हटाएँ।",
  },
  styles: {
    pane: "काँच",
    fixed: "फ़िक्स फ़्रेम",
    casementLeft: "पल्ला, कब्ज़ा बाएँ",
    casementRight: "पल्ला, कब्ज़ा दाएँ",
    awningTop: "पल्ला, कब्ज़ा ऊपर",
    awningBottom: "पल्ला, कब्ज़ा नीचे",
    doorLeft: "दरवाज़ा, कब्ज़ा बाएँ",
    doorRight: "दरवाज़ा, कब्ज़ा दाएँ",
    sliding: "स्लाइडिंग, {{panels}} पल्ले",
    run: "{{panels}} पैनल की कतार",
  },
  style: "स्टाइल",
});
