export default {
  scanner: {
    torch: 'Linterna',
    enlarge: 'Ampliar el visor',
    shrink: 'Reducir el visor',
    cameraOff: 'Apagar la cámara',
    cameraOn: 'Encender la cámara',
    typeCode: 'Escribe un código',
    denied: 'Sin acceso a la cámara',
    failed: 'La cámara no se inició',
    openSettings: 'Abrir ajustes',
    aim: 'Apunta a una etiqueta',
    close: 'Cerrar el escáner',
    hardwareReady: 'Lector externo listo',
    typeInstead: 'Aún puedes escribir los códigos abajo.',
    blocked:
      'La entrada manual también está desactivada: no se puede escanear hasta permitir la cámara. Un lector externo sí funciona.',
    notHere: 'Lectura no registrada: vuelve atrás para escanearla',
    notYet: 'Lectura no registrada: espera un momento y repítela',
  },
  serialQuestion: {
    title: '¿Cuál es el n.º de serie?',
    text: 'El lector pudo unirlo a un lote o una fecha. Elige lo impreso: valdrá para este producto.',
    take: 'Usar este número',
  },
  scannerTest: {
    title: 'Prueba del lector',
    scan: 'Escanea el código de prueba con tu lector externo',
    where: 'Tu administrador lo tiene en la consola, en «Devices».',
    ready: 'Este lector está listo',
    change: 'Cambia esto y vuelve a escanear',
    received: 'Lo que llegó',
  },
  scannerFinding: {
    separator: 'El separador llega',
    letters: 'Las letras y los signos son correctos',
    speed: 'Las teclas llegan a buen ritmo',
    identifier: 'El lector indica el tipo de código',
    no_identifier: 'El lector no indica el tipo de código',
    no_separator: 'El separador se pierde',
    other_separator: 'El separador llega como otra cosa',
    caps_lock: 'Las mayúsculas y minúsculas llegan invertidas',
    layout: 'Los teclados no coinciden',
    slow: 'Las teclas llegan tan despacio que cuentan como escritura',
    affixes: 'El lector añade texto propio',
    other_barcode: 'Ese no es el código de prueba',
  },
  scannerRemedy: {
    no_identifier:
      'Opcional: haz que envíe el identificador AIM, que distingue los códigos cortos.',
    no_separator:
      'Haz que el lector envíe ~ en lugar de GS. Hasta entonces, una serie puede unirse a su lote.',
    other_separator: 'Haz que el lector envíe ~ en lugar de GS.',
    caps_lock: 'Desactiva Bloq Mayús y la conversión de mayúsculas del lector.',
    layout:
      'Pon en el lector el mismo idioma que en el teclado físico del teléfono.',
    slow: 'Baja la pausa entre teclas del lector a 40 ms o menos.',
    affixes: 'Quita su prefijo y todo sufijo que no sea Intro o Tab.',
    other_barcode: 'Escanea el que dice «Scanner test».',
  },
  startup: {
    afresh: 'Apartarla y continuar',
    afreshHelp:
      'El stock se cargará otra vez del servidor. Los borradores y los eventos sin enviar quedan en la copia dañada: mándala a tu administrador con «Enviar diagnóstico», en Ajustes.',
  },
  settings: {
    title: 'Ajustes',
    language: 'Idioma',
    scanning: 'Escaneo',
    sounds: 'Sonidos',
    support: 'Soporte',
    operator: 'Operario',
    version: 'Versión',
    deviceId: 'ID del dispositivo',
    diagnosticsHelp:
      'Tu administrador recibe una copia de los eventos, el stock y el registro de este teléfono, sin contraseña ni PIN.',
    sendDiagnostics: 'Enviar diagnóstico',
    diagnosticsSent: 'Diagnóstico enviado',
    diagnosticsQueued: 'Diagnóstico en cola',
    diagnosticsWaiting: 'El diagnóstico se enviará cuando haya conexión.',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    signOutText: 'Necesitarás conexión y tu contraseña para volver a entrar.',
    signOutPending:
      '{{count, number}} eventos pendientes se quedan en este teléfono hasta que alguien inicie sesión, lo que requiere conexión.',
    signOutPending_one:
      'Un evento pendiente se queda en este teléfono hasta que alguien inicie sesión, lo que requiere conexión.',
  },
};
