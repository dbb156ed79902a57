import type { Overlay } from "../catalogue";

export const spanishOfTheAmericas = (): Overlay<"es"> => ({
  backup: { counted: { quote: "Cotizaciones", quoteRevision: "Revisiones de cotizaciones" } },
  billing: {
    businessNameHint: "Encabeza tus cotizaciones y facturas.",
    quotes: {
      add: "Nueva cotización",
      statuses: {
        sent: "Enviada",
        accepted: "Aceptada",
        declined: "Rechazada",
        expired: "Vencida",
      },
      accept: "Marcar como aceptada",
      accepted: "Cotización aceptada",
      decline: "Marcar como rechazada",
      cancelJobHint: "La cotización fue rechazada. Si piensas modificarla, conserva el trabajo.",
      delete: "Eliminar cotización",
      empty: "Aún no hay cotizaciones",
    },
    deposit: {
      line: "Anticipo del {{percent}} sobre la cotización {{quote}}",
      amountLine: "Anticipo sobre la cotización {{quote}}",
      remainder: "Como máximo {{amount}}, el resto de la cotización.",
    },
    editor: { unfinished: { quote: "Tienes una cotización sin guardar. Continúa con ella." } },
    invoices: {
      kindMessage:
        "No queda ninguna línea de la cotización. Una factura final la liquida. Con un trabajo aparte, sigue pendiente de facturar.",
      quoteChanged: "La cotización cambió después de preparar la factura.",
      belowSettled:
        "El nuevo precio queda {{amount}} por debajo de sus anticipos y pagos. Ese monto queda a favor del cliente.",
    },
  },
  clients: {
    taxNumber: "Identificación fiscal",
    documentLanguage: "Idioma de cotizaciones y facturas",
  },
  common: {
    checkAmount: "¿Es correcto el monto?",
    more: {
      reports: "Reportes",
      quotes: "Cotizaciones",
      reportsHint: "Ingresos, ganancia, impuestos y exportación",
    },
  },
  dashboard: {
    unanswered: "Cotizaciones sin respuesta",
  },
  document: {
    quote: "Cotización",
    taxNumber: "Id. fiscal: {{number}}",
    validUntil: "Válida hasta",
    taxable: "Subtotal con descuento",
    beforeTax: "Antes de impuestos",
    reminder: {
      quote:
        "¿Ha podido revisar la cotización {{number}} del {{date}}, por {{amount}}? Con gusto resolveremos cualquier duda.",
    },
    wordsWhole: "{{major}} 00/100",
    wordsFraction: "{{major}} {{minor}}",
  },
  errors: {
    depositLimit: "Este anticipo no puede superar {{amount}}, el resto de la cotización.",
    field: { overAmount: "No puede superar el monto." },
  },
  expenses: { amount: "Monto" },
  export: { title: "Exportar para el contador", taxPercent: "Tasa (%)" },
  inventory: {
    nameExample: "Vidrio flotado claro 6 mm",
    unitCost: "Costo unitario",
    usage: { cost: "Costo" },
    jobCost: {
      noCost: "Este trabajo aún no tiene costo, así que su margen no cuenta estos materiales.",
      overEstimate: "Los materiales superan el costo estimado de {{cost}}.",
      overActual: "Los materiales superan el costo real de {{cost}}.",
      take: "Usar el total como costo real",
      taken: "Nuevo costo real: {{total}}",
      replaceTitle: "¿Cambiar el costo real?",
    },
    reason: { costChange: "Cambio de costo unitario" },
    adjust: { averageCost: "Nuevo costo promedio" },
  },
  jobs: {
    emptyHint: "Agrega un trabajo para cotizarlo, darle seguimiento y facturarlo.",
    estimatedCost: "Costo estimado",
    actualCost: "Costo real",
    costsHint: "Lo que te cuesta el trabajo. Lo que paga el cliente va en la cotización.",
    types: {
      glassPartition: "División de vidrio",
      railing: "Barandal",
      slidingDoor: "Puerta corrediza",
      skylight: "Tragaluz",
      showerEnclosure: "Mampara de baño",
    },
    stages: { quote: "Cotización" },
    steps: {
      writeQuote: "Hacer cotización",
      sendQuote: "Enviar cotización",
      reviseQuote: "Editar cotización",
    },
    documents: "Cotización y facturas",
    margin: { title: "Costos y ganancia", expected: "Ganancia prevista" },
    deleteMessage:
      "Se eliminarán su cotización, sus visitas, sus fotos y sus materiales usados. Sus facturas y gastos se conservan.",
    stageNames: {
      notQuoted: "Sin cotizar",
      quoteDraft: "Cotización sin enviar",
      quoteSent: "Cotización enviada",
      declined: "Cotización rechazada",
    },
  },
  payments: { amount: "Monto", amountWithTax: "Monto, con impuestos" },
  reports: {
    figures: {
      profit: "Ganancia",
      taxCollected: "Impuesto cobrado",
      taxPaid: "Impuesto pagado",
      quotes: "Cotizaciones",
      jobProfit: "Ganancia por tipo",
    },
    quoteResults: { accepted: "Ganadas", declined: "Perdidas" },
  },
  settings: {
    billing: "Cotizaciones y facturas",
    business: {
      paymentHint:
        "Tu cuenta bancaria u otras indicaciones. Se imprimen en cotizaciones y facturas.",
    },
    currency: {
      notConverted:
        "No se convierte ninguna cantidad: listas, reportes y borradores muestran las mismas cifras con {{currency}}. Para un cambio real de moneda, haz una copia y usa «{{startAgain}}» en Configuración.",
    },
    numbering: { quotePrefix: "Prefijo de cotización", nextQuoteSeq: "Próxima cotización" },
    pages: {
      terms: {
        quote: "En cada cotización",
      },
      switches: {
        isSignatureBoxShown: "Recuadro de firma en cotizaciones",
      },
    },
  },
  orders: {
    costPer: "Costo por {{unit}}",
    expectedCost: "Costo previsto",
    delivery: {
      estimateHint: "Déjalo vacío para usar el costo previsto.",
      partPricedHint: "Parte de este vidrio no tiene costo previsto. Escribe el precio total.",
    },
    page: { title: "Orden de compra" },
  },
  products: {
    recipe: {
      sampleHint: "Escribe un ancho y un alto para ver los cortes, el costo y el precio.",
      materialCost: "Costo de materiales",
      costIncomplete: "Sin las piezas incompletas o sin costo",
    },
  },
  survey: {
    styles: { sliding: "Corrediza, {{panels}} hojas" },
    quote: "Cotizar estos huecos",
    updateQuote: "Actualizar la cotización",
    needs: {
      cost: "Costo de materiales",
      incompleteCost: "Hay artículos sin costo",
      profit: "Ganancia prevista",
    },
    leftOut: "Fuera de la cotización",
  },
});
