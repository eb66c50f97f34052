import type { Translation } from '../../types';
import type { auth as en } from '../en/auth';

export const auth: Translation<typeof en> = {
  tagline: '中文 · English · Tiếng Việt，并排对照',
  readerLangButton: '我的语言：{{language}}',
  email: '邮箱',
  emailPlaceholder: 'name@example.com',
  password: '密码',
  passwordHint: '至少 {{length}} 个字符',
  showPassword: '显示密码',
  hidePassword: '隐藏密码',
  or: '或',
  continueWith: {
    apple: '通过 Apple 继续',
    google: '使用 Google 账号继续',
  },
  signIn: {
    submit: '登录',
    forgotPassword: '忘记密码？',
    newHere: '还没有账号？',
    createAccount: '注册账号',
    sessionExpired: '登录已过期。重新登录即可回到你的会议。',
  },
  signUp: {
    title: '注册账号',
    subtitle: '首场会议免费',
    submit: '注册',
    agreement: '继续即表示你同意我们的使用条款和隐私政策。',
  },
  reset: {
    title: '重置密码',
    subtitle: '我们会向你的邮箱发送验证码。',
    sendCode: '发送验证码',
    codeTitle: '请查收邮件',
    codeSubtitle: '如果 {{email}} 已注册，验证码很快就会送达。',
    code: '验证码',
    newPassword: '新密码',
    submit: '重置密码',
    resendCode: '重新发送验证码',
    codeResent: '新的验证码已发送',
    changeEmail: '更换邮箱',
  },
};
