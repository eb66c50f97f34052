"""The text of account mail in each language. The translations are model-written."""

from dataclasses import dataclass

from app.schemas.base import Lang


@dataclass(frozen=True)
class MailTemplate:
    subject: str
    body: str


RESET_CODE_TEMPLATES: dict[Lang, MailTemplate] = {
    "en": MailTemplate(
        "Your Tolka password reset code",
        "Enter this code in Tolka to choose a new password:\n\n{code}\n\n"
        "It works once, for {minutes} minutes.\n\n"
        "If you didn't ask for it, ignore this e-mail. Your password stays the same.\n",
    ),
    "zh": MailTemplate(
        "您的 Tolka 密码重置验证码",
        "请在 Tolka 中输入以下验证码，以设置新密码：\n\n{code}\n\n"
        "验证码 {minutes} 分钟内有效，仅可使用一次。\n\n"
        "如果这不是您本人的操作，请忽略此邮件，您的密码不会改变。\n",
    ),
    "vi": MailTemplate(
        "Mã đặt lại mật khẩu Tolka của bạn",
        "Nhập mã này trong Tolka để đặt mật khẩu mới:\n\n{code}\n\n"
        "Mã chỉ dùng được một lần và có hiệu lực trong {minutes} phút.\n\n"
        "Nếu bạn không yêu cầu mã này, hãy bỏ qua email. Mật khẩu của bạn không thay đổi.\n",
    ),
}

PLATFORM_ACCOUNT_TEMPLATES: dict[Lang, MailTemplate] = {
    "en": MailTemplate(
        "How to sign in to Tolka",
        "Your Tolka account has no password to reset. "
        "Open Tolka and sign in with {provider}.\n\n"
        "If you didn't ask to reset a password, ignore this e-mail.\n",
    ),
    "zh": MailTemplate(
        "如何登录 Tolka",
        "您的 Tolka 账户没有密码，无需重置。请打开 Tolka，通过 {provider} 登录。\n\n"
        "如果您没有申请重置密码，请忽略此邮件。\n",
    ),
    "vi": MailTemplate(
        "Cách đăng nhập Tolka",
        "Tài khoản Tolka của bạn không có mật khẩu để đặt lại. "
        "Hãy mở Tolka và đăng nhập bằng {provider}.\n\n"
        "Nếu bạn không yêu cầu đặt lại mật khẩu, hãy bỏ qua email này.\n",
    ),
}
