import type { Overlay } from "../catalogue";

/** The words on a page or in a message to a client in Canada. */
export const frenchOfTheAmericas = (): Overlay<"fr"> => ({
  billing: {
    deposit: {
      line: "Acompte de {{percent}} sur la soumission {{quote}}",
      amountLine: "Acompte sur la soumission {{quote}}",
    },
  },
  document: {
    quote: "Soumission",
    description: "Description",
    unitPrice: "Prix unitaire",
    unitPriceWithTax: "Prix unitaire, taxes incluses",
    amount: "Montant",
    subtotal: "Sous-total",
    subtotalWithTax: "Sous-total, taxes incluses",
    taxable: "Après remise",
    beforeTax: "Avant taxes",
    totalWithTax: "Total",
    deductionParts: "{{base}} + {{tax}} de taxes",
    acceptance: "Acceptation du client",
    reminder: {
      quote:
        "Avez-vous pu étudier notre soumission {{number}} du {{date}}, d’un montant de {{amount}}\u00a0? Nous restons à votre disposition pour toute question.",
    },
  },
});
