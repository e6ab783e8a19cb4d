import type { Catalog } from '@/i18n/en';

export const errors: Catalog['errors'] = {
  unknown: 'Algo deu errado do nosso lado. Tente de novo.',
  network_unavailable: 'Sem conexão. Confira sua internet e tente de novo.',
  timeout: 'Demorou demais. Confira sua internet e tente de novo.',
  unauthorized: 'Sua sessão terminou. Entre de novo para continuar.',
  not_found: 'Isso não está mais disponível.',
  invalid_field: 'Alguns dados não são válidos. Confira e tente de novo.',
  rate_limited: 'Foi muita coisa de uma vez. Tente de novo em {{waitTime}}.',
  too_many_attempts: 'Muitas tentativas. Tente de novo em {{waitTime}}.',
  username_taken: 'Esse nome de usuário já está em uso. Tente outro.',
  phone_taken: 'Este celular já tem uma conta.',
  email_taken: 'Este e-mail já tem uma conta.',
  invalid_code: 'Código incorreto. Confira e tente de novo.',
  code_expired: 'Esse código expirou. Peça um novo.',
  signup_expired: 'Este cadastro expirou. Confira seus dados para recomeçar.',
  invalid_credentials: 'E-mail, celular ou senha incorretos.',
  challenge_expired: 'Passou muito tempo. Entre de novo.',
  device_limit_reached: 'Esta conta tem aparelhos demais. Remova um antes.',
  reset_link_expired: 'Este link expirou ou já foi usado.',
};
