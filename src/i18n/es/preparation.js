export default {
  opHelp: {
    receipt: 'Registra la mercancía que llega aquí.',
    shipment:
      'Registra la mercancía que sale hacia un cliente u otra ubicación.',
    aggregation: 'Mete artículos en una caja, o cajas en un palé.',
    disaggregation: 'Saca mercancía de una caja o de un palé.',
    return:
      'Registra la mercancía que vuelve aquí. La que vuelve a un proveedor es un envío.',
    destruction:
      'Registra la mercancía que se destruye. No podrá volver a recibirse.',
    inventory:
      'Cuenta lo que hay aquí y compáralo con el stock. El stock no cambia.',
  },
  counterpart: {
    sourceGln: 'Procedencia',
    destGln: 'Destino',
    choose: 'Elige ubicación o empresa',
    other: 'Otra ubicación, por GLN',
    gln: 'GLN',
    glnHint: '13 dígitos, como en el albarán',
    kind: {
      recent: 'Reciente',
      site: 'Ubicación propia',
      partner: 'Cliente o proveedor',
    },
  },
  problem: {
    required: 'Este dato es obligatorio',
    check_digit: 'El dígito de control es incorrecto: revisa el número',
    not_gln: 'Un GLN tiene exactamente 13 dígitos',
    same_site: 'Es esta misma ubicación: elige otra',
    too_long: 'Es demasiado largo: acórtalo',
    bad_quantity:
      'Cada cantidad debe ser un número entero entre 1 y {{most, number}}',
  },
  home: {
    greeting: 'Hola, {{name}}',
    resume: 'Reanudar: {{op}}',
    pending: 'Pendientes',
    failed: 'Fallidos',
    notScanning: 'Lectura no registrada: elige antes una operación',
    noOperations: 'No hay operaciones habilitadas',
    noOperationsHelp: 'Pide a tu administrador que habilite alguna.',
  },
  delivery: {
    title: 'Entregas',
    one: 'Entrega',
    heading: 'Entregas ({{count, number}})',
    find: 'Escanear o buscar',
    expected: 'En camino',
    partly: 'Recibida en parte',
    shipped: 'Enviada',
    outstanding: 'Códigos por llegar',
    order: 'Pedido',
    aim: 'Escanea una etiqueta de la entrega',
    chooseInstead: 'Elige la entrega en la lista.',
    search: 'Albarán, pedido u origen',
    none: 'No hay nada en camino',
    noneHelp:
      'Para mercancía no anunciada, elige Recepción en la pantalla principal.',
    notOfAny:
      'Esta etiqueta no es de ninguna entrega abierta: elige Recepción en la pantalla principal',
    receive: 'Recibir esta entrega',
    toScan: 'Por escanear: {{count, number}}',
    labelOnly: 'Se escaneó su contenido, pero no esta etiqueta.',
    lines: 'Recibido frente a anunciado',
    complete: 'La entrega está completa',
    closed: 'Esta entrega ya no está abierta',
    closedHelp:
      'La ha recibido otra persona, o el administrador la ha cerrado.',
    missing: 'Falta',
    missingCount: 'Faltan {{count, number}} etiquetas anunciadas',
    missingCount_one: 'Falta {{count, number}} etiqueta anunciada',
    missingHelp:
      'Puedes confirmar. El resto queda abierto para otro camión u otra persona.',
    unannounced: 'Sin anunciar',
    unannouncedCount:
      '{{count, number}} códigos no se anunciaron en esta entrega',
    unannouncedCount_one:
      '{{count, number}} código no se anunció en esta entrega',
    passedOver:
      '{{count, number}} etiquetas sin escanear entran con su contenedor',
    passedOver_one:
      '{{count, number}} etiqueta sin escanear entra con su contenedor',
    passedOverHelp: 'Si algo no ha llegado, toca «Falta una parte» al revisar.',
    partMissing: 'Falta una parte',
    whichMissing: '¿Qué no ha llegado?',
    whichMissingHelp: 'Lo que marques se desagrega ahora y sigue en camino.',
    searchInside: 'Serie o SSCC',
    searchForMore: '{{count, number}} más: escribe parte de un código',
    leaveOutNone: 'Dejar fuera',
    leaveOut: 'Dejar fuera {{count, number}}',
  },
  remainder: {
    question: '¿Se preparará el resto más tarde?',
    follows: 'El resto irá después',
    close: 'Cerrar la lista',
  },
  preparation: {
    showOptional: 'Mostrar campos opcionales',
    describeReason: 'Describe el motivo',
    orderNumber: 'Número de pedido del cliente',
    listStarted: 'Empezada',
    wholeNumber: 'Escribe un entero de 1 a {{most, number}}, solo con dígitos',
    start: 'Escanear',
    notScanning: 'Lectura no registrada: toca antes Escanear',
    incomplete: 'Corrige el campo marcado en rojo.',
  },
};
