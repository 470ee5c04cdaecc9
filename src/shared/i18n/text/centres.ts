import { defineText } from '../define-text';

export const centres = defineText({
  en: {
    call: {
      maritime: 'Call maritime emergency',
      centre: 'Call the rescue centre',
      general: 'Call general emergency',
    },
    vhf: 'VHF {{channel}}',
    suggested: 'Suggested for your area',
    suggestedThere: 'Suggested for that position',
    nearest: 'Nearest listed centre with an international line',
    noCentre: 'The distress channel. No rescue centre can be suggested yet.',
    general: 'General emergency · {{number}}',
    testNumber: '{{number}} · TEST, does not dial',
    notInTest: 'A test calls nobody. In a real SOS this dials {{number}}.',
    cannotDial: 'The call did not start. Dial {{number}} on any phone, or call on VHF 16.',
  },
  es: {
    call: {
      maritime: 'Llamar a emergencias marítimas',
      centre: 'Llamar al centro de salvamento',
      general: 'Llamar a emergencias generales',
    },
    vhf: 'VHF {{channel}}',
    suggested: 'Sugerido para tu zona',
    suggestedThere: 'Sugerido para esa posición',
    nearest: 'El centro más cercano de la lista con línea internacional',
    noCentre: 'El canal de socorro. Aún no se puede sugerir un centro de salvamento.',
    general: 'Emergencias generales · {{number}}',
    testNumber: '{{number}} · TEST, no llama',
    notInTest: 'Una prueba no llama a nadie. En un SOS real se marca el {{number}}.',
    cannotDial: 'La llamada no se ha iniciado. Marca el {{number}} en cualquier teléfono o llama por VHF 16.',
  },
  pt: {
    call: {
      maritime: 'Ligar para a emergência marítima',
      centre: 'Ligar para o centro de salvamento',
      general: 'Ligar para a emergência geral',
    },
    vhf: 'VHF {{channel}}',
    suggested: 'Sugerido para a sua zona',
    suggestedThere: 'Sugerido para essa posição',
    nearest: 'O centro mais próximo da lista com linha internacional',
    noCentre: 'O canal de socorro. Ainda não é possível sugerir um centro de salvamento.',
    general: 'Emergência geral · {{number}}',
    testNumber: '{{number}} · TEST, não liga',
    notInTest: 'Um teste não liga a ninguém. Num SOS real, é marcado o {{number}}.',
    cannotDial: 'A chamada não começou. Marque o {{number}} em qualquer telefone ou chame no VHF 16.',
  },
});
