export default {
  opHelp: {
    receipt: 'Registra la mercancía que llega aquí.',
    shipment: 'Registra la mercancía que sale hacia otra ubicación.',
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
    choose: 'Elige una ubicación o un socio',
    other: 'Otra ubicación, por GLN',
    gln: 'GLN',
    glnHint: '13 dígitos, como en el albarán',
    kind: { recent: 'Reciente', site: 'Ubicación propia', partner: 'Socio' },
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
