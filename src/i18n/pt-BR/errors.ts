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
  not_member: 'Você não está mais neste grupo.',
  admin_required: 'Só um admin pode fazer isso.',
  group_full: 'Um grupo pode ter até 256 participantes.',
  recipient_has_no_device: 'Esta pessoa não tem aparelho conectado.',
  server_overloaded:
    'O Ciranda está muito ocupado agora. Tente de novo em instantes.',
  invalid_code: 'Código incorreto. Confira e tente de novo.',
  code_expired: 'Esse código expirou. Peça um novo.',
  signup_expired: 'Este cadastro expirou. Confira seus dados para recomeçar.',
  invalid_credentials: 'E-mail, celular ou senha incorretos.',
  wrong_password: 'Essa senha não está correta.',
  account_suspended:
    'Esta conta foi suspensa por violar os Termos. Fale com o suporte para recorrer.',
  pdf_too_large: 'PDFs podem ter até 10 MB. Escolha um menor ou tire uma foto.',
  resubmission_too_soon: 'Você poderá enviar novos documentos em {{waitTime}}.',
  not_reviewer: 'Esta conta não tem acesso ao console.',
  own_review_item:
    'Outra pessoa precisa decidir, porque este item envolve você.',
  already_decided: 'Outra pessoa da equipe já decidiu este item.',
  challenge_expired: 'Passou muito tempo. Entre de novo.',
  device_limit_reached: 'Esta conta tem aparelhos demais. Remova um antes.',
  link_invalid:
    'Este não é um código para conectar aparelho. Leia o que o Ciranda mostra no computador.',
  link_expired: 'Este código expirou. Leia o novo código no computador.',
  link_already_used:
    'Este código já foi usado. Recarregue o Ciranda no computador para gerar outro.',
  reset_link_expired: 'Este link expirou ou já foi usado.',
  photo_conversion_failed:
    'Não dá para converter esta foto neste aparelho. Tente um JPEG ou PNG.',
  video_conversion_failed:
    'Não dá para converter este vídeo neste aparelho. Tente um MP4 em H.264.',
  video_too_long:
    'Os vídeos podem ter até 60 segundos. Corte este e adicione de novo.',
  gif_too_large: 'Os GIFs podem ter até 15 MB. Escolha um menor.',
  media_too_large:
    'Este arquivo é grande demais para enviar. Escolha um menor.',
  media_dimensions_too_large:
    'Esta imagem tem pixels demais. Escolha uma menor.',
  media_type_unsupported:
    'Não dá para compartilhar esse tipo de arquivo. Escolha uma foto, um vídeo ou um GIF.',
  media_has_location:
    'Este arquivo ainda tem sua localização, por isso não foi compartilhado.',
  media_unavailable: 'Um envio expirou. Tente de novo.',
  staged_file_missing:
    'Este arquivo não está mais neste aparelho. Adicione de novo.',
  audience_version_conflict:
    'O público foi alterado em outro aparelho. Confira e salve de novo.',
  recipient_limit_exceeded:
    'Esta pessoa não pode receber esse valor agora. Tente um valor menor ou peça para ela conferir a carteira.',
  self_transfer: 'Não dá para enviar dinheiro para você. Escolha outra pessoa.',
  idempotency_conflict:
    'Já tínhamos recebido a tentativa anterior, então esta não foi enviada. Confira antes de repetir.',
  payment_method_unavailable:
    'Essa forma de pagamento foi removida. Escolha outra.',
  payment_method_declined:
    'O banco recusou estes dados. Confira ou use outro cartão ou conta.',
  payment_method_limit_reached:
    'Você pode ter até 10 formas de pagamento. Remova uma antes.',
  gateway_unavailable:
    'Não conseguimos falar com o banco. Tente de novo em instantes.',
  split_shares_mismatch: 'As partes não somam o total. Ajuste e tente de novo.',
  split_not_open: 'Esta conta já foi quitada ou cancelada.',
  share_not_open: 'Esta parte já foi paga ou recusada.',
  call_ended: 'Esta chamada já terminou.',
  already_in_call:
    'Você está em outra chamada em outro dispositivo. Saia dela primeiro.',
  tax_id_taken: 'Já existe uma loja com este CPF ou CNPJ.',
  store_not_editable:
    'Sua loja já foi aprovada, então o nome e o documento não podem mudar.',
  store_not_approved: 'Sua loja só pode ser editada depois de aprovada.',
  product_limit_reached: 'Uma loja pode ter até 500 produtos.',
  own_store: 'Você não pode comprar na sua própria loja.',
  out_of_stock: 'Esgotado. Nada foi cobrado.',
  total_changed:
    'O total mudou e nada foi cobrado. Confira o novo valor e confirme de novo.',
  payment_declined:
    'O cartão foi recusado e nada foi cobrado. Volte e escolha outra forma de pagamento.',
  order_action_not_allowed:
    'Este pedido acabou de mudar. Confira a situação dele.',
  user_blocked: 'Você bloqueou esta pessoa. Desbloqueie primeiro.',
  user_unavailable: 'Esta pessoa não está disponível.',
  not_friends: 'Alguém que você escolheu não está mais entre seus amigos.',
  friend_limit_reached: 'Um de vocês já tem 5.000 amigos, que é o limite.',
};
