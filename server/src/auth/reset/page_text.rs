use axum::http::HeaderMap;
use axum::http::header::ACCEPT_LANGUAGE;

/// The reset page's text in one language.
pub struct PageText {
    pub language_tag: &'static str,
    pub form_heading: &'static str,
    pub form_body: &'static str,
    pub password_label: &'static str,
    pub password_hint: &'static str,
    pub password_error: &'static str,
    pub retry_error: &'static str,
    pub submit_label: &'static str,
    pub continue_in_app_label: &'static str,
    pub open_app_label: &'static str,
    pub done_heading: &'static str,
    pub done_body: &'static str,
    pub expired_heading: &'static str,
    pub expired_body: &'static str,
}

const ENGLISH: PageText = PageText {
    language_tag: "en",
    form_heading: "Choose a new password",
    form_body: "You'll be signed out on all your devices. Your chats stay on your phone.",
    password_label: "New password",
    password_hint: "At least 8 characters, with a letter and a digit.",
    password_error: "Use 8 to 128 characters, with at least one letter and one digit.",
    retry_error: "We couldn't save your password. Try again in a few minutes.",
    submit_label: "Save password",
    continue_in_app_label: "Continue in the app",
    open_app_label: "Open Ciranda",
    done_heading: "Password changed",
    done_body: "Sign in on your phone with your new password.",
    expired_heading: "This link has expired",
    expired_body: "Request a new link from the sign-in screen, and open the most recent email.",
};

const PORTUGUESE: PageText = PageText {
    language_tag: "pt-BR",
    form_heading: "Escolha uma nova senha",
    form_body: "Você vai sair da conta em todos os aparelhos. Suas conversas continuam no celular.",
    password_label: "Nova senha",
    password_hint: "Pelo menos 8 caracteres, com uma letra e um número.",
    password_error: "Use de 8 a 128 caracteres, com pelo menos uma letra e um número.",
    retry_error: "Não foi possível salvar sua senha. Tente de novo em alguns minutos.",
    submit_label: "Salvar senha",
    continue_in_app_label: "Continuar no app",
    open_app_label: "Abrir o Ciranda",
    done_heading: "Senha alterada",
    done_body: "Entre pelo celular com a sua nova senha.",
    expired_heading: "Este link expirou",
    expired_body: "Peça um novo link na tela de entrada e abra o e-mail mais recente.",
};

/// Follows the browser's first language, because an expired link identifies no user.
pub fn select_page_text(headers: &HeaderMap) -> &'static PageText {
    match headers.get(ACCEPT_LANGUAGE) {
        Some(languages) if languages.as_bytes().starts_with(b"pt") => &PORTUGUESE,
        _ => &ENGLISH,
    }
}
