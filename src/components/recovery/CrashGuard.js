// A React error boundary. After a render error it shows `renderFallback(resetError)`.
import { Component } from 'react'

export default class CrashGuard extends Component {
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  componentDidCatch(error) {
    this.props.onError(error)
  }

  resetError = () => this.setState({ hasError: false })

  render() {
    return this.state.hasError ? this.props.renderFallback(this.resetError) : this.props.children
  }
}
