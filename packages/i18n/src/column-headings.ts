import type { ColumnRole } from "@panetally/contracts/imports/columns";

/** Headings separated by `|`, in all ten languages. An earlier one is the better match. */
type Headings = string;

export type HeadingsByRole = Partial<Record<ColumnRole, Headings>>;

export const CLIENT_HEADINGS: HeadingsByRole = {
  name: [
    "client name|customer name|display name|name|client|customer|full name|contact name|contact|party name|party",
    "nom du client|nom complet|nom et prénom|nom|nombre del cliente|nombre completo|nombre y apellidos|nombre|cliente|contacto",
    "客户名称|客户姓名|客户|姓名|名称|联系人|顧客名|お客様名|取引先名|得意先名|顧客|取引先|氏名|お名前|名前",
    "고객명|거래처명|고객|거래처|성명|이름|ग्राहक का नाम|पूरा नाम|नाम|ग्राहक|पार्टी",
    "nama pelanggan|nama lengkap|nama penuh|nama|pelanggan|tên khách hàng|họ và tên|họ tên|khách hàng|tên",
  ].join("|"),
  givenName:
    "first name|given name|forename|middle name|additional name|prénom|名|名字|पहला नाम|nama depan|nama pertama",
  familyName:
    "last name|family name|surname|nom de famille|apellidos|apellido|姓|姓氏|苗字|성|उपनाम|nama belakang|nama keluarga|họ|họ đệm",
  company: [
    "company name|company|organization name|organisation name|organization|organisation|business name|firm",
    "raison sociale|société|entreprise|razón social|empresa|公司名称|公司|单位名称|会社名|会社|회사명|회사|상호",
    "कंपनी|फ़र्म|nama perusahaan|perusahaan|nama syarikat|syarikat|tên công ty|công ty",
  ].join("|"),
  phone: [
    "phone|phone number|phone no|telephone|tel|mobile|mobile phone|mobile number|mobile no|cell|cell phone|contact number|contact no|whatsapp",
    "numéro de téléphone|portable|teléfono|número de teléfono|móvil|celular|电话|联系电话|电话号码|手机|手机号|手机号码",
    "電話番号|電話|携帯|携帯電話|携帯番号|連絡先|전화번호|전화|연락처|휴대폰|휴대전화|핸드폰|फ़ोन|फोन|फ़ोन नंबर|फोन नंबर|मोबाइल|मोबाइल नंबर",
    "telepon|nomor telepon|no telepon|no telp|telp|no hp|nomor hp|hp|telefon|no telefon|nombor telefon|no tel|số điện thoại|điện thoại|sđt|di động",
  ].join("|"),
  email: [
    "email|email address|email id|adresse de messagerie|mail|courriel|adresse e-mail|correo|correo electrónico|邮箱|电子邮箱|电子邮件",
    "メールアドレス|メール|Eメール|이메일|메일|ईमेल|surel|alamat email|e-mel|thư điện tử",
  ].join("|"),
  address: [
    "address|street address|address line|address formatted|street|address street|city|address city|town|county|state|province|address region",
    "postcode|postal code|address postal code|zip|zip code|pin code|state/province|apt/suite|adresse|rue|ville|code postal|cp",
    "dirección|domicilio|calle|ciudad|localidad|población|provincia|código postal|地址|联系地址|详细地址|城市|邮编",
    "住所|所在地|郵便番号|都道府県|市区町村|주소|상세주소|우편번호|पता|शहर|पिन कोड",
    "alamat|kota|kode pos|bandar|negeri|poskod|địa chỉ|thành phố|tỉnh",
  ].join("|"),
  taxNumber: [
    "tax number|tax no|tax id|vat number|vat no|gstin|gst no|abn|identifiant fiscal|n° tva|siret|identificación fiscal|nif|cif|rfc",
    "税号|纳税人识别号|登録番号|사업자등록번호|사업자번호|टैक्स नंबर|npwp|no cukai|mã số thuế|mst",
  ].join("|"),
  notes:
    "notes|note|public notes|private notes|comments|comment|remarks|remarques|commentaire|commentaires|notas|nota|observaciones|备注|メモ|備考|메모|비고|नोट|टिप्पणी|catatan|keterangan|ghi chú",
};

export const MATERIAL_HEADINGS: HeadingsByRole = {
  name: [
    "material name|item name|product name|product/service name|product/service|name|nom|nombre|désignation|nama barang|nama bahan|nama|tên vật tư|tên hàng|tên",
    "材料名称|品名|名称|商品名称|資材名|商品名|材料名|名前|자재명|품명|품목명|이름|सामान का नाम|नाम",
    "material|fourniture|matériau|product|produit|producto|item|article|artículo|item description|description|descripción|libellé|concepto",
    "材料|資材|品目|자재|품목|सामान|सामग्री|barang|bahan|produk|vật tư|vật liệu|sản phẩm",
  ].join("|"),
  unit: "unit|unit of measure|uom|unité|unidad|unidad de medida|ud|单位|単位|단위|यूनिट|इकाई|satuan|đơn vị|đơn vị tính|đvt",
  quantity: [
    "quantity on hand|on hand|in stock|stock|quantity|qty|quantité en stock|quantité|qté|cantidad en stock|existencias|cantidad|cant",
    "现有数量|库存数量|库存|在庫数|在庫|数量|보유 수량|재고 수량|재고|수량|स्टॉक में मात्रा|स्टॉक|मात्रा",
    "stok saat ini|stok semasa|stok|kuantitas|kuantiti|banyaknya|jumlah|số lượng tồn|tồn kho|số lượng|sl",
  ].join("|"),
  unitCost: [
    "unit cost|cost per unit|cost price|purchase price|purchase cost|cost|coût unitaire|prix d’achat|coût|coste unitario|costo unitario|precio de compra|coste|costo",
    "进货单价|进价|成本|仕入単価|原価|매입 단가|원가|खरीद रेट|लागत|harga beli satuan|harga beli|kos seunit|kos|đơn giá nhập|giá nhập|giá vốn",
    "unit price|price|rate|prix unitaire|prix unitaire ht|prix ht|prix|precio unitario|precio|单价|价格|単価|価格|단가|가격|रेट|कीमत|दर",
    "harga satuan|harga seunit|harga|đơn giá|giá",
  ].join("|"),
  lowStockThreshold: [
    "low-stock threshold|threshold|reorder level|reorder point|minimum stock|min stock|minimum|min|seuil d’alerte|seuil|stock minimum|stock mínimo|mínimo",
    "库存预警值|最低库存|安全库存|発注の目安|発注点|最低在庫|재고 부족 기준|안전 재고|최소 재고|कम स्टॉक की सीमा|न्यूनतम स्टॉक|stok minimum|tồn tối thiểu",
  ].join("|"),
};

export const PRODUCT_HEADINGS: HeadingsByRole = {
  name: [
    "产品名称|उत्पाद का नाम|nama produk|tên sản phẩm|nom du produit|nombre del producto",
    MATERIAL_HEADINGS.name,
    "service|particulars|glass type|prestation|servicio|产品|项目|商品|제품|제품명|उत्पाद|विवरण|uraian|perkara|hạng mục",
  ].join("|"),
  code: [
    "code|product code|item code|sku|part number|part no|item number|item no|reference|ref|référence|réf|code article|código|referencia|clave",
    "编码|产品编码|货号|编号|品番|商品コード|コード|型番|코드|품목코드|품번|कोड|kode|kode barang|kod|mã|mã hàng|mã sản phẩm|hsn|hsn code|hsn/sac",
  ].join("|"),
  unit: `${MATERIAL_HEADINGS.unit}|priced by|per|unité de vente|计价单位`,
  unitPrice: [
    "selling price|sales price|sale price|sell price|retail price|prix de vente|prix de vente ht|precio de venta|pvp",
    "售价|销售单价|销售价|販売単価|販売価格|売価|판매 단가|판매가|बिक्री रेट|harga jual|harga jualan|giá bán",
    "unit price|price|rate|list price|price ex vat|price excl vat|prix unitaire|prix unitaire ht|pu ht|pu|prix ht|prix|tarif|precio unitario|precio|tarifa",
    "单价|价格|単価|価格|단가|가격|रेट|कीमत|दर|harga satuan|harga seunit|harga|kadar|đơn giá|giá",
  ].join("|"),
  unitCost: [
    "supplier’s price|unit cost|cost price|purchase price|purchase cost|cost|prix d’achat|prix d’achat ht|coût unitaire|coût|precio de compra|coste unitario|costo unitario|coste|costo",
    "进货单价|进价|成本|仕入単価|原価|매입 단가|원가|खरीद रेट|लागत|harga beli|harga modal|harga kos|kos|đơn giá nhập|giá nhập|giá vốn",
  ].join("|"),
};
