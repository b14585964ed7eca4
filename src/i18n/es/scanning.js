export default {
  code: {
    count: '{{count, number}} códigos',
    count_one: '{{count, number}} código',
    container: 'Contenedor',
    gtinIs: 'GTIN {{gtin}}',
    serialIs: 'Serie {{serial}}',
    lotIs: 'Lote {{lot}}',
    expiresOn: 'Cad. {{date}}',
    typed: 'Tecleado',
    ticked: 'Marcado',
    countOf: '{{count, number}} × {{product}}',
    empty: 'Vacío',
    leaves: 'Sale de {{container}}',
    holds: 'Contiene {{contents}}',
    contentsUnknown: 'Contenido desconocido',
    inside: 'Dentro de {{container}}',
    showContents: 'Mostrar contenido',
    childCount: 'Contiene {{count, number}} códigos',
    childCount_one: 'Contiene {{count, number}} código',
    unknownProduct: 'Producto no catalogado',
    containers: 'Cajas y palés',
    bySscc: 'Etiquetados con un SSCC',
  },
  reason: {
    check_digit:
      'Dígito de control incorrecto: repite la lectura o revisa la etiqueta',
    bad_date: 'Una fecha de la etiqueta no es válida: revisa la etiqueta',
    bad_length:
      'El código tiene una longitud incorrecta: escanea el código de barras completo',
    bad_length_ai:
      'El campo ({{ai}}) tiene una longitud incorrecta: vuelve a escanear o revisa la etiqueta',
    separator:
      'El campo ({{ai}}) es demasiado largo, así que falta un separador: revisa la etiqueta o la configuración del lector',
    bad_character:
      'El código tiene un carácter no permitido: vuelve a escanear o revisa la etiqueta',
    bad_character_ai:
      'El campo ({{ai}}) tiene un carácter no permitido: vuelve a escanear o revisa la etiqueta',
    bad_pair: 'La etiqueta tiene campos incompatibles: pide que la reimpriman',
    unknown_ai:
      'La etiqueta tiene un campo que GS1 no define: escanea otro de sus códigos',
    keyboard_layout:
      'La distribución de teclado del lector es incorrecta: configúrala igual que la del teléfono',
    not_gs1: 'No es un código GS1: apunta al DataMatrix o al SSCC',
    manual_off: 'La entrada manual está desactivada: escanea la etiqueta',
    duplicate: 'Ya escaneado: no se añade de nuevo',
    already_inside: 'Duplicado: ya está dentro de {{container}}',
    all_selected:
      'Ya está seleccionado todo el contenido: desmarca Seleccionar todo para elegir una parte',
    cycle: 'Un contenedor no puede ir dentro de sí mismo ni de su contenido',
    too_deep:
      'No se pueden anidar más de {{limit}} niveles: desagrega antes un contenedor',
    destroyed: 'Este código se destruyó y no puede volver a usarse: apártalo',
    moved_since:
      'Este código se ha movido después de este evento: regístralo en uno nuevo',
    pick_unknown:
      'Su contenido es desconocido y no cuenta para la lista: escanea lo que hay dentro',
    pick_unlisted: 'No está en la lista de picking: devuélvelo a su sitio',
    pick_over:
      'Demasiados: la lista de picking pide {{expected, number}} de este producto',
    limit:
      'Límite de {{limit, number}} alcanzado: termina este evento y empieza otro',
    product:
      'Código sin número de serie: escanea el que lo lleva, como el DataMatrix',
    details: 'Apunta al SSCC',
    is_parent: 'Este es el contenedor: escanea ahora la mercancía',
    on_hold: 'El lote {{lot}} está bloqueado ({{reason}}): apártalo',
    on_hold_inside:
      'El lote {{lot}} está bloqueado ({{reason}}): sácalo de {{container}}',
    serial_only: 'Código sin producto: escanea el que lleva su GTIN',
    several_labels:
      'Hay varias etiquetas a la vista: apunta de una en una para leerlas enteras',
    answer_first:
      'No se añadió: responde primero a la pregunta y vuelve a escanearlo',
    not_stored:
      'No se guardó: libera espacio en el teléfono y vuelve a escanearlo',
    rejected: 'El servidor rechazó este código',
    no_product: 'Esta etiqueta no indica un producto: escanea una con GTIN',
    too_many_to_tick:
      'El resto supera el límite de {{limit, number}}: sácalo todo y vuelve a embalar este',
  },
  warning: {
    nearMatch:
      'No está en stock, pero {{match}} sí: revisa Bloq Mayús y la distribución de teclado',
    knownAs: {
      shipped: 'No está en stock aquí: se envió',
      destroyed: 'No está en stock aquí: se destruyó',
      inbound: 'No está en stock aquí: viene de camino y aún no se ha recibido',
    },
    labelDiffers:
      'La etiqueta no coincide con el registro, que se mantiene: {{facts}}',
    on_hold: 'El lote {{lot}} está bloqueado ({{reason}})',
    on_hold_inside:
      'El lote {{lot}}, en {{container}}, está bloqueado ({{reason}})',
    holdsExpired: 'Contiene mercancía caducada, como {{code}}',
  },
  picking: {
    left: 'Faltan {{count, number}}',
    left_one: 'Falta {{count, number}}',
    over: 'Sobran {{count, number}}',
    over_one: 'Sobra {{count, number}}',
    complete: 'Completa',
    progress: '{{scannedQty, number}} de {{expectedQty, number}}',
    none: 'Sin lista',
    enter: 'Crear una lista',
    withdrawn: 'Una lista que ya se cerró',
    quantityOf: 'Cantidad de {{name}}',
    addProduct: 'Añadir un producto',
    chooseProduct: 'Elige un producto',
    scanProduct: 'Escanear un producto',
    aim: 'Cada lectura añade uno a la lista',
    chooseInstead: 'Cierra el escáner y elige los productos por su nombre.',
    unlisted: '{{count, number}} unidades no están en la lista de picking',
    unlisted_one: '{{count, number}} unidad no está en la lista de picking',
    unknown: '{{count, number}} contenedores tienen contenido desconocido',
    unknown_one: '{{count, number}} contenedor tiene contenido desconocido',
  },
  scan: {
    counter: '{{count, number}} / {{limit, number}}',
    counterLabel: '{{count, number}} de {{limit, number}} escaneados',
    nearLimit: 'Quedan {{count, number}}',
    nearLimit_one: 'Queda {{count, number}}',
    atLimit: 'Lleno',
    pulling: 'Obteniendo los últimos ajustes y el stock…',
    skipPull: 'Empezar con la copia guardada',
    otherFields: 'Otros campos de una etiqueta',
    lapsed: 'Solo parte de una etiqueta: escanea todos sus códigos seguidos',
    notAdded: '{{count, number}} lecturas sin añadir',
    notAdded_one: '{{count, number}} lectura sin añadir',
    aimAtParent: 'Apunta a la etiqueta del contenedor',
    parentFirst: 'Escanea primero la caja o el palé',
    replace: 'Cambiar',
    replaceParent: 'Cambiar contenedor',
    accepted: 'Aceptado',
    show: 'Mostrar',
    expected: 'Esperado',
    scanned: 'Escaneado',
    scannedCodes: 'Códigos escaneados',
    empty: 'Aún no has escaneado nada',
    emptyHelp: 'Cada código aparece aquí al guardarse.',
    markAs: {
      case: 'Cambiar a caja',
      pallet: 'Cambiar a palé',
    },
    removed: 'Código quitado',
    removeRejected: 'Quitar {{count, number}} códigos rechazados',
    removeRejected_one: 'Quitar el código rechazado',
    add: 'Añadir código',
    saveDraft: 'Guardar',
    finish: 'Terminar',
    last: 'Última lectura',
    rejectedGone: 'Ya no quedan códigos rechazados',
    rejectedGoneHelp: 'Toca Terminar y luego Reintentar.',
  },
  prompt: {
    parent: {
      title: '¿Es este el contenedor?',
      text: 'Tiene un número de serie, no un SSCC. Lo que escanees a continuación irá dentro.',
      yes: 'Usar como contenedor',
    },
    label: {
      title: '¿De qué etiqueta es esto?',
      text: 'Escanea las demás etiquetas en el mismo orden.',
      yes: 'De esta etiqueta',
      next: 'De la que escanearé ahora',
    },
    contents: {
      title: '¿Sigue dentro su contenido?',
      text: 'Si es así, entra con él en el stock de aquí.',
      yes: 'Sí, sigue dentro',
      no: 'No, llegó vacío',
    },
    container: {
      title: 'Esto no contiene nada',
      text: 'Está dentro del contenedor de abajo. ¿Desagregar ese?',
      yes: 'Usar este contenedor',
    },
    no_contents: {
      title: 'Esto no contiene nada',
      text: 'No consta que tenga contenido ni contenedor. Sigue solo si es una caja.',
      yes: 'Desagregar igualmente',
    },
    join: {
      title: '¿Están los dos códigos en la misma caja?',
      text: 'Este número de serie se uniría al producto que acabas de escanear.',
      yes: 'Añadir como una unidad',
    },
  },
  listChange: {
    title: 'La lista de picking cambió',
    accept: 'Entendido',
    destGln: 'La mercancía va ahora a {{place}}.',
    sourceGln: 'La mercancía viene ahora de {{place}}.',
    order: 'El número de pedido es ahora {{to}}.',
    quantity: '{{product}}: se piden {{to, number}}, no {{from, number}}.',
    quantityNew: 'Se añade {{product}}: se piden {{to, number}}.',
    quantityGone: 'Ya no se pide {{product}}.',
    alternate: 'El GTIN {{altGtin}} cuenta ahora como {{product}}.',
    alternateGone: 'El GTIN {{altGtin}} ya no cuenta como {{product}}.',
    closed:
      'Esta lista se completó o se cerró. Si confirmas, el evento quedará marcado.',
    closedGone: 'Esta lista vuelve a estar abierta.',
  },
  draftLoss: {
    allChildren:
      'Se perderá {{docNumber}}, que saca todo el contenido de {{parent}}.',
    parent:
      'Se perderán {{docNumber}} y la lectura de su contenedor {{parent}}.',
    form: '{{docNumber}} no tiene lecturas. Se perderá lo que rellenaste.',
  },
  unpack: {
    noParent: 'Aún no hay contenedor',
    noParentHelp: 'Su contenido aparecerá aquí.',
    selectAll: 'Seleccionar todo',
    selected: '{{selected, number}} de {{total, number}}',
    unknownHelp:
      'Selecciona todo para vaciarlo, o escanea lo que saques. Lo que embaló otra empresa necesita además una recepción.',
  },
  review: {
    title: 'Revisión',
    problems: 'No se pueden guardar',
    problemCount: '{{count, number}} códigos bloquean este evento',
    problemCount_one: '{{count, number}} código bloquea este evento',
    problemHelp: 'Quita lo que se indica abajo para continuar.',
    warnings: 'Avisos',
    warningCount: '{{count, number}} códigos tienen un aviso',
    warningCount_one: '{{count, number}} código tiene un aviso',
    warningHelp: 'Puedes confirmar, y el evento quedará marcado.',
    goesWith: 'El contenido va con su contenedor',
    byProduct: 'Totales por producto',
    isEmpty: 'Está vacío',
    emptyTitle: '¿Registrarlo como vacío?',
    emptyText:
      'Se guarda ahora una desagregación, y su contenido ({{contents}}) queda fuera de este evento.',
    emptyYes: 'Guardar desagregación',
    short: 'La lista de picking no está completa.',
    over: 'Hay mercancía que excede la lista de picking o no figura en ella.',
    shortTitle: '¿Confirmar un picking incompleto?',
    overTitle: '¿Confirmar un picking con exceso?',
    confirmAnyway: 'Confirmar igualmente',
    confirm: 'Confirmar',
    countNext: 'Confirmar y continuar',
    packNext: 'Confirmar y embalar otro',
    saved: 'Evento guardado',
    final: 'Los códigos destruidos no podrán volver a usarse.',
    emptyUnknownText:
      'Se guarda ahora una desagregación, y lo que contuviera queda fuera de este evento.',
    finalContents:
      'Lo que haya en los contenedores de abajo se destruye con ellos.',
  },
};
