import type { Translation } from '../../types';
import type { auth as en } from '../en/auth';

export const auth: Translation<typeof en> = {
  tagline: '中文 · English · Tiếng\u00a0Việt, song\u00a0song',
  readerLangButton: 'Tôi đọc {{language}}',
  email: 'Email',
  emailPlaceholder: 'ten@example.com',
  password: 'Mật khẩu',
  passwordHint: 'Ít nhất {{length}} ký tự',
  showPassword: 'Hiện mật khẩu',
  hidePassword: 'Ẩn mật khẩu',
  or: 'hoặc',
  continueWith: {
    apple: 'Tiếp tục với Apple',
    google: 'Tiếp tục với Google',
  },
  signIn: {
    submit: 'Đăng nhập',
    forgotPassword: 'Quên mật khẩu?',
    newHere: 'Bạn mới dùng Tolka?',
    createAccount: 'Tạo tài khoản',
    sessionExpired: 'Phiên đăng nhập đã hết hạn. Hãy đăng nhập lại để xem các cuộc họp.',
  },
  signUp: {
    title: 'Tạo tài khoản',
    subtitle: 'Cuộc họp đầu tiên miễn phí',
    submit: 'Tạo tài khoản',
    agreement: 'Khi tiếp tục, bạn đồng ý với điều khoản và chính sách bảo mật.',
  },
  reset: {
    title: 'Đặt lại mật khẩu',
    subtitle: 'Chúng tôi sẽ gửi mã qua email cho bạn.',
    sendCode: 'Gửi mã',
    codeTitle: 'Kiểm tra hộp thư',
    codeSubtitle: 'Nếu {{email}} có tài khoản, mã sẽ được gửi tới ngay.',
    code: 'Mã xác nhận',
    newPassword: 'Mật khẩu mới',
    submit: 'Đặt lại mật khẩu',
    resendCode: 'Gửi mã mới',
    codeResent: 'Đã gửi mã mới',
    changeEmail: 'Đổi email',
  },
};
